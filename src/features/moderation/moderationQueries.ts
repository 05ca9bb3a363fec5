import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Member,
  OpenReportCount,
  ReportedPost,
  ReportState,
} from '../../shared/api/generated/api.schemas';
import {
  countOpenReports,
  decideReport,
  listReportedPosts,
  listSuspendedMembers,
  restorePosting,
  suspendPosting,
} from '../../shared/api/generated/moderation';
import { createPagedQueryOptions } from '../../shared/api/queries';
import { DOUBLE_TAP_WINDOW_MS } from '../../shared/hooks/useDoubleTapGuard';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { getMemberName } from '../discussions/post';

const MODERATION_KEY = ['moderation'];
const DECISION_MUTATION_KEY = [...MODERATION_KEY, 'decision'];

/** Resolves once the visible lists have refetched, so a button stays busy until its row changes. */
function refreshModeration(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
}

export function useOpenReportCountQuery(): UseQueryResult<OpenReportCount> {
  return useQuery({
    queryKey: [...MODERATION_KEY, 'openCount'],
    queryFn: () => countOpenReports(),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useReportedPostsQuery(state: ReportState): UseInfiniteQueryResult<ReportedPost[]> {
  return useInfiniteQuery({
    ...createPagedQueryOptions([...MODERATION_KEY, 'reports', state], (cursor) =>
      listReportedPosts({ state, cursor }),
    ),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useReportDecisionMutation(
  postId: string,
): UseMutationResult<void, Error, ReportState> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: DECISION_MUTATION_KEY,
    mutationFn: (state) => decideReport(postId, { state }),
    onSuccess: (_response, state) => showToast(i18n.t(`moderation.decided.${state}`)),
    onError: showErrorToast,
    onSettled: async () => {
      // A refusal means that the post was deleted or that another trainer decided first.
      await refreshModeration(queryClient);
      // Another report has moved to the tapped position, so the decision stays pending.
      await new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS));
    },
  });
}

/** True from a decision on any report until the double-tap window after the list's refetch. */
export function useIsAnyDecisionPending(): boolean {
  return useIsMutating({ mutationKey: DECISION_MUTATION_KEY }) > 0;
}

export function useSuspendedMembersQuery(): UseInfiniteQueryResult<Member[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...MODERATION_KEY, 'suspensions'], (cursor) =>
      listSuspendedMembers({ cursor }),
    ),
  );
}

export function useSuspendMutation(): UseMutationResult<void, Error, Member> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (member) => suspendPosting(member.id),
    onSuccess: async (_response, member) => {
      await refreshModeration(queryClient);
      showToast(i18n.t('moderation.suspension.suspended', { name: getMemberName(member) }));
    },
  });
}

export function useRestoreMutation(): UseMutationResult<void, Error, Member> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (member) => restorePosting(member.id),
    onSuccess: async (_response, member) => {
      await refreshModeration(queryClient);
      showToast(i18n.t('moderation.suspension.restored', { name: getMemberName(member) }));
    },
    onError: showErrorToast,
  });
}
