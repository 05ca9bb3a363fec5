/** Whether a conversation is opened from My messages or from the trainers' Inbox. */
export type ConversationSide = 'learner' | 'staff';

export type MessageRoutes = {
  Messages: undefined;
  Inbox: undefined;
  Conversation: { conversationId: string; side: ConversationSide };
};
