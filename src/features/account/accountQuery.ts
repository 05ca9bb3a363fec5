import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAccount } from '../../shared/api/generated/accounts';
import type { Account } from '../../shared/api/generated/api.schemas';
import { MAX_PERSIST_DAYS } from '../../shared/api/queries';

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: () => getAccount(),
  // Verification and subscription change outside the app.
  refetchOnWindowFocus: 'always',
  meta: { persistDays: MAX_PERSIST_DAYS },
});

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery(accountQuery);
}

/** The signed-in account, for the screens that `AccountNavigator` shows once it has loaded. */
export function useAccount(): Account {
  const { data } = useQuery({ ...accountQuery, refetchOnMount: false });
  if (!data) {
    throw new Error('useAccount was called before the account query had data');
  }
  return data;
}
