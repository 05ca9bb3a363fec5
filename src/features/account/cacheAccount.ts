import type { QueryClient } from '@tanstack/react-query';

import type { Account } from '../../shared/api/generated/api.schemas';
import { accountQuery } from './accountQuery';

/** Stores an account that reflects a change the user has just made. */
export async function cacheAccount(queryClient: QueryClient, account: Account): Promise<void> {
  const { queryKey } = accountQuery;
  // Returning from the camera, the mail app or the store starts a refetch that predates the change.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, account);
}
