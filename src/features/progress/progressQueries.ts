import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { HistoryEntry, Progress } from '../../shared/api/generated/api.schemas';
import {
  getProgress,
  getScoreTimeline,
  listHistory,
  sendLearningRecord,
} from '../../shared/api/generated/progress';
import { createPagedQueryOptions, MAX_PERSIST_DAYS } from '../../shared/api/queries';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';

const PROGRESS_QUERY_KEY = ['progress'];
const PERSISTED_META = { persistDays: MAX_PERSIST_DAYS, dependsOnAttempts: true };

export function useProgressQuery(): UseQueryResult<Progress> {
  useRefetchOnFocus(PROGRESS_QUERY_KEY);
  return useQuery({
    queryKey: [...PROGRESS_QUERY_KEY, 'totals'],
    queryFn: () => getProgress(),
    meta: PERSISTED_META,
  });
}

export function useHistoryQuery(): UseInfiniteQueryResult<HistoryEntry[]> {
  return useInfiniteQuery({
    ...createPagedQueryOptions([...PROGRESS_QUERY_KEY, 'history'], (cursor) =>
      listHistory({ cursor }),
    ),
    meta: PERSISTED_META,
  });
}

/** Up to 1,000 attempts, so it is loaded on demand and not persisted. */
export function useScoreTimelineQuery(isEnabled: boolean): UseQueryResult<HistoryEntry[]> {
  return useQuery({
    queryKey: [...PROGRESS_QUERY_KEY, 'timeline'],
    queryFn: () => getScoreTimeline(),
    enabled: isEnabled,
    meta: { dependsOnAttempts: true },
  });
}

export function useLearningRecordMutation(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => sendLearningRecord() });
}
