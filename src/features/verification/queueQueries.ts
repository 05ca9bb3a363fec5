import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PendingSubmission, ProofImage } from '../../shared/api/generated/api.schemas';
import {
  countPendingSubmissions,
  getProofImage,
  listPendingSubmissions,
} from '../../shared/api/generated/verification';
import { createPagedQueryOptions } from '../../shared/api/queries';

const IMAGE_TIMEOUT_MS = 60_000;

export const QUEUE_QUERY_KEY = ['verificationQueue'];
export const QUEUE_PAGES_QUERY_KEY = [...QUEUE_QUERY_KEY, 'pages'];

export function useQueueQuery(): UseInfiniteQueryResult<PendingSubmission[]> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(QUEUE_PAGES_QUERY_KEY, (cursor) =>
      listPendingSubmissions({ cursor }),
    ),
    // Other verifiers work on the same queue.
    staleTime: 0,
  });
}

/** Refetches whenever the calling screen gains focus. */
export function useQueueCountQuery(): UseQueryResult<number> {
  return useQuery({
    queryKey: [...QUEUE_QUERY_KEY, 'count'],
    queryFn: async () => (await countPendingSubmissions()).pendingCount,
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

/** The length of a fully loaded queue, so that it matches the list; otherwise the server's count. */
export function useQueueSize(
  queueQuery: UseInfiniteQueryResult<PendingSubmission[]>,
): number | undefined {
  const { data: count } = useQueueCountQuery();
  return queueQuery.hasNextPage ? count : queueQuery.data?.length;
}

/** The image stays in memory only, and only while a screen shows it. */
export function useProofImageQuery(submissionId: string): UseQueryResult<ProofImage> {
  return useQuery({
    queryKey: ['proofImage', submissionId],
    queryFn: () => getProofImage(submissionId, { timeout: IMAGE_TIMEOUT_MS }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
