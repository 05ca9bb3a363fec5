import type {
  CreateReplyRequest,
  CreateReportRequest,
  CreateThreadRequest,
  DiscussionThemePage,
  ListBlockedMembersParams,
  ListDiscussionThemesParams,
  ListRepliesParams,
  ListThreadsParams,
  MemberPage,
  Reply,
  ReplyPage,
  Thread,
  ThreadPage,
  UpdateReplyRequest,
  UpdateThreadRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary List the members whom the caller has blocked, latest first.
 */
export const listBlockedMembers = (
  params?: ListBlockedMembersParams,
  options?: SecondParameter<typeof sendRequest<MemberPage>>,
) => {
  return sendRequest<MemberPage>({ url: `/blocks`, method: 'GET', params }, options);
};
/**
 * @summary Block a member other than a trainer. The member is not told.
 */
export const blockMember = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/blocks/${id}`, method: 'PUT' }, options);
};
/**
 * @summary Unblock a member.
 */
export const unblockMember = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/blocks/${id}`, method: 'DELETE' }, options);
};
/**
 * @summary List visible themes with their thread counts, newest week first.
 */
export const listDiscussionThemes = (
  params?: ListDiscussionThemesParams,
  options?: SecondParameter<typeof sendRequest<DiscussionThemePage>>,
) => {
  return sendRequest<DiscussionThemePage>({ url: `/discussions`, method: 'GET', params }, options);
};
/**
 * @summary Edit one's own reply.
 */
export const updateReply = (
  id: string,
  updateReplyRequest: UpdateReplyRequest,
  options?: SecondParameter<typeof sendRequest<Reply>>,
) => {
  return sendRequest<Reply>(
    {
      url: `/replies/${id}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: updateReplyRequest,
    },
    options,
  );
};
/**
 * @summary Delete one's own reply.
 */
export const deleteReply = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/replies/${id}`, method: 'DELETE' }, options);
};
/**
 * @summary Report another member's post. Repeating a report of the same text has no effect.
 */
export const createReport = (
  createReportRequest: CreateReportRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/reports`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: createReportRequest,
    },
    options,
  );
};
/**
 * @summary List a theme's threads, newest first.
 */
export const listThreads = (
  params: ListThreadsParams,
  options?: SecondParameter<typeof sendRequest<ThreadPage>>,
) => {
  return sendRequest<ThreadPage>({ url: `/threads`, method: 'GET', params }, options);
};
/**
 * @summary Start a thread.
 */
export const createThread = (
  createThreadRequest: CreateThreadRequest,
  options?: SecondParameter<typeof sendRequest<Thread>>,
) => {
  return sendRequest<Thread>(
    {
      url: `/threads`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: createThreadRequest,
    },
    options,
  );
};
/**
 * @summary Get one thread.
 */
export const getThread = (id: string, options?: SecondParameter<typeof sendRequest<Thread>>) => {
  return sendRequest<Thread>({ url: `/threads/${id}`, method: 'GET' }, options);
};
/**
 * @summary Edit one's own thread.
 */
export const updateThread = (
  id: string,
  updateThreadRequest: UpdateThreadRequest,
  options?: SecondParameter<typeof sendRequest<Thread>>,
) => {
  return sendRequest<Thread>(
    {
      url: `/threads/${id}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: updateThreadRequest,
    },
    options,
  );
};
/**
 * @summary Delete one's own thread and all its replies.
 */
export const deleteThread = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/threads/${id}`, method: 'DELETE' }, options);
};
/**
 * @summary List a thread's replies.
 */
export const listReplies = (
  id: string,
  params?: ListRepliesParams,
  options?: SecondParameter<typeof sendRequest<ReplyPage>>,
) => {
  return sendRequest<ReplyPage>({ url: `/threads/${id}/replies`, method: 'GET', params }, options);
};
/**
 * @summary Reply to a thread that is not hidden.
 */
export const createReply = (
  id: string,
  createReplyRequest: CreateReplyRequest,
  options?: SecondParameter<typeof sendRequest<Reply>>,
) => {
  return sendRequest<Reply>(
    {
      url: `/threads/${id}/replies`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: createReplyRequest,
    },
    options,
  );
};
export type ListBlockedMembersResult = NonNullable<Awaited<ReturnType<typeof listBlockedMembers>>>;
export type BlockMemberResult = NonNullable<Awaited<ReturnType<typeof blockMember>>>;
export type UnblockMemberResult = NonNullable<Awaited<ReturnType<typeof unblockMember>>>;
export type ListDiscussionThemesResult = NonNullable<
  Awaited<ReturnType<typeof listDiscussionThemes>>
>;
export type UpdateReplyResult = NonNullable<Awaited<ReturnType<typeof updateReply>>>;
export type DeleteReplyResult = NonNullable<Awaited<ReturnType<typeof deleteReply>>>;
export type CreateReportResult = NonNullable<Awaited<ReturnType<typeof createReport>>>;
export type ListThreadsResult = NonNullable<Awaited<ReturnType<typeof listThreads>>>;
export type CreateThreadResult = NonNullable<Awaited<ReturnType<typeof createThread>>>;
export type GetThreadResult = NonNullable<Awaited<ReturnType<typeof getThread>>>;
export type UpdateThreadResult = NonNullable<Awaited<ReturnType<typeof updateThread>>>;
export type DeleteThreadResult = NonNullable<Awaited<ReturnType<typeof deleteThread>>>;
export type ListRepliesResult = NonNullable<Awaited<ReturnType<typeof listReplies>>>;
export type CreateReplyResult = NonNullable<Awaited<ReturnType<typeof createReply>>>;
