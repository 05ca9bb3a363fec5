import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  DiscussionTheme,
  ListRepliesOrder,
  Reply,
  Thread,
} from '../../shared/api/generated/api.schemas';
import {
  getThread,
  listDiscussionThemes,
  listReplies,
  listThreads,
} from '../../shared/api/generated/discussions';
import { createPagedQueryOptions, MAX_PERSIST_DAYS } from '../../shared/api/queries';
import { DISCUSSION_KEYS, findListedThread, type ThreadFilter } from './postCache';
import { DRAFT_KEYS, usePostedDraftCleanup } from './postDrafts';

// Other members post at any time, so these queries are always stale. A list is subscribed only
// while its screen is focused, which refetches it when the user comes back to it.

export function useDiscussionThemesQuery(): UseInfiniteQueryResult<DiscussionTheme[]> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(DISCUSSION_KEYS.themes, (cursor) =>
      listDiscussionThemes({ cursor }),
    ),
    staleTime: 0,
    subscribed: useIsFocused(),
    meta: { persistDays: MAX_PERSIST_DAYS },
  });
}

export function useThreadsQuery(
  themeId: string,
  filter: ThreadFilter,
): UseInfiniteQueryResult<Thread[]> {
  const kind = filter === 'all' ? undefined : filter;
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(DISCUSSION_KEYS.threads(themeId, filter), (cursor) =>
      listThreads({ themeId, kind, cursor }),
    ),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
  usePostedDraftCleanup(DRAFT_KEYS.newThread(themeId), query.data);
  return query;
}

export function useThreadQuery(threadId: string): UseQueryResult<Thread> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: DISCUSSION_KEYS.thread(threadId),
    queryFn: () => getThread(threadId),
    initialData: () => findListedThread(queryClient, threadId),
    staleTime: 0,
  });
}

export function useRepliesQuery(
  threadId: string,
  order: ListRepliesOrder,
): UseInfiniteQueryResult<Reply[]> {
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(DISCUSSION_KEYS.replies(threadId, order), (cursor) =>
      listReplies(threadId, { order, cursor }),
    ),
    staleTime: 0,
  });
  usePostedDraftCleanup(DRAFT_KEYS.newReply(threadId), query.data);
  return query;
}
