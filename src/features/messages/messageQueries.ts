import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Conversation,
  ConversationDetail,
  TrainerMessage,
  TrainerMessagePage,
} from '../../shared/api/generated/api.schemas';
import * as api from '../../shared/api/generated/messages';
import { createPagedQueryOptions } from '../../shared/api/queries';
import type { ConversationSide } from '../../shared/navigation/messageRoutes';

const ROOT_KEY = 'messages';

export const SIDE_ENDPOINTS = {
  learner: {
    countConversations: api.countUnreadConversations,
    listConversations: api.listConversations,
    getConversation: api.getConversation,
    listMessages: api.listMessages,
    markMessagesRead: api.markMessagesRead,
  },
  staff: {
    countConversations: api.countUnansweredConversations,
    listConversations: api.listInboxConversations,
    getConversation: api.getInboxConversation,
    listMessages: api.listInboxMessages,
    markMessagesRead: api.markInboxMessagesRead,
  },
};

/** Learners' messages are not saved on a trainer's phone. */
const SIDE_META = { learner: { persistDays: 7 }, staff: undefined };

function getHistoryKey(side: ConversationSide, conversationId: string): QueryKey {
  return [ROOT_KEY, side, 'history', conversationId];
}

/** The number of conversations with an unread reply or, for staff, that await one. */
export function useBadgeCount(side: ConversationSide): number {
  const { data } = useQuery({
    queryKey: [ROOT_KEY, side, 'count'],
    queryFn: () => SIDE_ENDPOINTS[side].countConversations(),
  });
  return data?.count ?? 0;
}

export function useConversationsQuery(
  side: ConversationSide,
): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({
    ...createPagedQueryOptions([ROOT_KEY, side, 'list'], (cursor) =>
      SIDE_ENDPOINTS[side].listConversations({ cursor }),
    ),
    meta: SIDE_META[side],
  });
}

export function useConversationQuery(
  side: ConversationSide,
  conversationId: string,
): UseQueryResult<ConversationDetail> {
  return useQuery({
    queryKey: [ROOT_KEY, side, 'detail', conversationId],
    queryFn: () => SIDE_ENDPOINTS[side].getConversation(conversationId),
    // No event reports that the learner has answered the attached question.
    refetchOnMount: 'always',
    meta: SIDE_META[side],
  });
}

/** A conversation's messages, newest first. */
export function useMessagesQuery(
  side: ConversationSide,
  conversationId: string,
): UseInfiniteQueryResult<TrainerMessage[]> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(getHistoryKey(side, conversationId), (cursor) =>
      SIDE_ENDPOINTS[side].listMessages(conversationId, { cursor }),
    ),
    meta: SIDE_META[side],
  });
}

export function isConversationOpen(queryClient: QueryClient, conversationId: string): boolean {
  const queryKey = getHistoryKey('learner', conversationId);
  return queryClient.getQueryCache().find({ queryKey })?.isActive() ?? false;
}

export async function refetchMessages(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would adopt a first fetch in progress, which can predate the change.
  await queryClient.cancelQueries({ queryKey: [ROOT_KEY] });
  await queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

function prependMessage(
  history: InfiniteData<TrainerMessagePage>,
  message: TrainerMessage,
): InfiniteData<TrainerMessagePage> {
  if (history.pages.some(({ items }) => items.some(({ id }) => id === message.id))) {
    return history;
  }
  const pages = history.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  return { ...history, pages };
}

/** Shows `message` at once. A sent message arrives twice: in the response and from the socket. */
export function receiveMessage(queryClient: QueryClient, message: TrainerMessage): void {
  for (const side of ['learner', 'staff'] as const) {
    queryClient.setQueryData<InfiniteData<TrainerMessagePage>>(
      getHistoryKey(side, message.conversationId),
      (history) => history && prependMessage(history, message),
    );
  }
  refetchMessages(queryClient);
}
