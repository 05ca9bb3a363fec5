import type {
  ConversationCount,
  ConversationDetail,
  ConversationPage,
  ListConversationsParams,
  ListInboxConversationsParams,
  ListInboxMessagesParams,
  ListMessagesParams,
  ReadPosition,
  SendMessageRequest,
  TrainerMessage,
  TrainerMessagePage,
  TrainerReplyRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary List the caller's conversations, latest message first.
 */
export const listConversations = (
  params?: ListConversationsParams,
  options?: SecondParameter<typeof sendRequest<ConversationPage>>,
) => {
  return sendRequest<ConversationPage>({ url: `/conversations`, method: 'GET', params }, options);
};
/**
 * @summary Count the caller's conversations that have an unread reply.
 */
export const countUnreadConversations = (
  options?: SecondParameter<typeof sendRequest<ConversationCount>>,
) => {
  return sendRequest<ConversationCount>(
    { url: `/conversations/unread-count`, method: 'GET' },
    options,
  );
};
/**
 * @summary Get one of the caller's conversations with its question.
 */
export const getConversation = (
  id: string,
  options?: SecondParameter<typeof sendRequest<ConversationDetail>>,
) => {
  return sendRequest<ConversationDetail>({ url: `/conversations/${id}`, method: 'GET' }, options);
};
/**
 * @summary List the messages of one of the caller's conversations, newest first.
 */
export const listMessages = (
  id: string,
  params?: ListMessagesParams,
  options?: SecondParameter<typeof sendRequest<TrainerMessagePage>>,
) => {
  return sendRequest<TrainerMessagePage>(
    { url: `/conversations/${id}/messages`, method: 'GET', params },
    options,
  );
};
/**
 * @summary Mark the trainers' replies as read.
 */
export const markMessagesRead = (
  id: string,
  readPosition: ReadPosition,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/conversations/${id}/read`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: readPosition,
    },
    options,
  );
};
/**
 * @summary Write to the trainers. Messages about the same question form one conversation.
 */
export const sendMessage = (
  sendMessageRequest: SendMessageRequest,
  options?: SecondParameter<typeof sendRequest<TrainerMessage>>,
) => {
  return sendRequest<TrainerMessage>(
    {
      url: `/messages`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: sendMessageRequest,
    },
    options,
  );
};
/**
 * @summary List all conversations: unanswered before answered, then latest message first.
 */
export const listInboxConversations = (
  params?: ListInboxConversationsParams,
  options?: SecondParameter<typeof sendRequest<ConversationPage>>,
) => {
  return sendRequest<ConversationPage>(
    { url: `/staff/conversations`, method: 'GET', params },
    options,
  );
};
/**
 * @summary Count the conversations that await a reply.
 */
export const countUnansweredConversations = (
  options?: SecondParameter<typeof sendRequest<ConversationCount>>,
) => {
  return sendRequest<ConversationCount>(
    { url: `/staff/conversations/unanswered-count`, method: 'GET' },
    options,
  );
};
/**
 * @summary Get a conversation with its question, the learner's answer and the answer key.
 */
export const getInboxConversation = (
  id: string,
  options?: SecondParameter<typeof sendRequest<ConversationDetail>>,
) => {
  return sendRequest<ConversationDetail>(
    { url: `/staff/conversations/${id}`, method: 'GET' },
    options,
  );
};
/**
 * Fails with `state_conflict` unless `lastMessageId` is the conversation's newest message.
 * @summary Mark a conversation as answered without replying, for example after a thank-you.
 */
export const markConversationAnswered = (
  id: string,
  readPosition: ReadPosition,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/staff/conversations/${id}/answered`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: readPosition,
    },
    options,
  );
};
/**
 * @summary List a conversation's messages, newest first.
 */
export const listInboxMessages = (
  id: string,
  params?: ListInboxMessagesParams,
  options?: SecondParameter<typeof sendRequest<TrainerMessagePage>>,
) => {
  return sendRequest<TrainerMessagePage>(
    { url: `/staff/conversations/${id}/messages`, method: 'GET', params },
    options,
  );
};
/**
 * @summary Reply to a learner.
 */
export const sendTrainerReply = (
  id: string,
  trainerReplyRequest: TrainerReplyRequest,
  options?: SecondParameter<typeof sendRequest<TrainerMessage>>,
) => {
  return sendRequest<TrainerMessage>(
    {
      url: `/staff/conversations/${id}/messages`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: trainerReplyRequest,
    },
    options,
  );
};
/**
 * @summary Mark the learner's messages as read.
 */
export const markInboxMessagesRead = (
  id: string,
  readPosition: ReadPosition,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/staff/conversations/${id}/read`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: readPosition,
    },
    options,
  );
};
export type ListConversationsResult = NonNullable<Awaited<ReturnType<typeof listConversations>>>;
export type CountUnreadConversationsResult = NonNullable<
  Awaited<ReturnType<typeof countUnreadConversations>>
>;
export type GetConversationResult = NonNullable<Awaited<ReturnType<typeof getConversation>>>;
export type ListMessagesResult = NonNullable<Awaited<ReturnType<typeof listMessages>>>;
export type MarkMessagesReadResult = NonNullable<Awaited<ReturnType<typeof markMessagesRead>>>;
export type SendMessageResult = NonNullable<Awaited<ReturnType<typeof sendMessage>>>;
export type ListInboxConversationsResult = NonNullable<
  Awaited<ReturnType<typeof listInboxConversations>>
>;
export type CountUnansweredConversationsResult = NonNullable<
  Awaited<ReturnType<typeof countUnansweredConversations>>
>;
export type GetInboxConversationResult = NonNullable<
  Awaited<ReturnType<typeof getInboxConversation>>
>;
export type MarkConversationAnsweredResult = NonNullable<
  Awaited<ReturnType<typeof markConversationAnswered>>
>;
export type ListInboxMessagesResult = NonNullable<Awaited<ReturnType<typeof listInboxMessages>>>;
export type SendTrainerReplyResult = NonNullable<Awaited<ReturnType<typeof sendTrainerReply>>>;
export type MarkInboxMessagesReadResult = NonNullable<
  Awaited<ReturnType<typeof markInboxMessagesRead>>
>;
