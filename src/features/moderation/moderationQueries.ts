import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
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
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { getMemberName } from '../discussions/post';

const MODERATION_KEY = ['moderation'];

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
    mutationFn: (state) => decideReport(postId, { state }),
    onSuccess: (_response, state) => showToast(i18n.t(`moderation.decided.${state}`)),
    onError: showErrorToast,
    // A refusal means that the post was deleted or that another trainer decided first.
    onSettled: () => refreshModeration(queryClient),
  });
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
