import { useQueryClient } from '@tanstack/react-query';

import { canRefetch } from '../../shared/api/queryClient';
import type { Refetch } from '../../shared/ui/useRefreshControl';
import { accountQuery } from './accountQuery';

/** Refetches every mounted query, because each row of the Account screen has its own. */
export function useAccountRefetch(): Refetch {
  const queryClient = useQueryClient();
  return async () => {
    await queryClient.refetchQueries({ type: 'active', predicate: canRefetch });
    return { error: queryClient.getQueryState(accountQuery.queryKey)?.error ?? null };
  };
}
