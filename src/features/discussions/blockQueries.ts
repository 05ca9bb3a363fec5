import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { Member } from '../../shared/api/generated/api.schemas';
import {
  blockMember,
  listBlockedMembers,
  unblockMember,
} from '../../shared/api/generated/discussions';
import { createPagedQueryOptions } from '../../shared/api/queries';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { useAccount } from '../account/accountQuery';
import { getMemberName } from './post';
import { DISCUSSION_KEYS, removeListedPosts } from './postCache';

export function useBlockedMembersQuery(): UseInfiniteQueryResult<Member[]> {
  // An account that never subscribed has blocked nobody, and its request would be refused.
  const hasNeverSubscribed = useAccount().access === 'unsubscribed';
  return useInfiniteQuery(
    createPagedQueryOptions(DISCUSSION_KEYS.blocks, async (cursor) =>
      hasNeverSubscribed ? { items: [], nextCursor: null } : listBlockedMembers({ cursor }),
    ),
  );
}

export function useBlockMutation(): UseMutationResult<void, Error, Member> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (member) => blockMember(member.id),
    onSuccess: (_response, member) => {
      showToast(i18n.t('discussions.block.done', { name: getMemberName(member) }));
      removeListedPosts(queryClient, ({ author }) => author?.id === member.id);
      queryClient.invalidateQueries({ queryKey: DISCUSSION_KEYS.all });
    },
  });
}

export function useUnblockMutation(): UseMutationResult<void, Error, Member> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (member) => unblockMember(member.id),
    onSuccess: (_response, member) => {
      showToast(i18n.t('discussions.block.unblocked', { name: getMemberName(member) }));
      return queryClient.invalidateQueries({ queryKey: DISCUSSION_KEYS.all });
    },
    onError: showErrorToast,
  });
}
