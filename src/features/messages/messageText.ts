import type { Conversation, TrainerMessage } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import type { ConversationSide } from '../../shared/navigation/messageRoutes';
import { formatRelativeTime } from '../../shared/text/dates';
import { joinDetails } from '../../shared/text/details';

export function isOutgoing({ fromStaff }: TrainerMessage, side: ConversationSide): boolean {
  return fromStaff === (side === 'staff');
}

/** "Statins · Synthesis" */
export function describeQuiz({
  themeTitle,
  quizKind,
}: Pick<Conversation, 'themeTitle' | 'quizKind'>): string {
  const kind = i18n.t(`common.quizKind.${quizKind}`);
  return i18n.t('messages.quizCaption', { theme: themeTitle, kind });
}

export function describeLastMessage(
  { lastMessageExcerpt, lastMessageFromStaff }: Conversation,
  side: ConversationSide,
): string {
  const text = lastMessageExcerpt.replace(/\s*\n\s*/g, ' ');
  if (lastMessageFromStaff) {
    return i18n.t('messages.trainerExcerpt', { text });
  }
  return side === 'learner' ? i18n.t('messages.ownExcerpt', { text }) : text;
}

/** "Alex M. · 2 h ago", with the read state of an outgoing message. */
export function buildMessageCaption(message: TrainerMessage, side: ConversationSide): string {
  return joinDetails(
    message.fromStaff && (message.trainerName ?? i18n.t('messages.conversation.trainer')),
    formatRelativeTime(message.createdAt),
    isOutgoing(message, side) &&
      i18n.t(`messages.conversation.${message.readAt ? 'read' : 'sent'}`),
  );
}
