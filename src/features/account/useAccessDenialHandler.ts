import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '../../shared/api/ApiError';
import { subscribeToApiErrors } from '../../shared/api/client';
import { markAccountLapsed, SUBSCRIPTION_QUERY_KEY } from '../subscription/subscriptionQueries';
import { accountQuery, useAccount } from './accountQuery';

/**
 * A 403 means that the cached account is outdated: reloading it selects the right screens. Queries
 * refused for lack of a subscription run again once the account has one.
 */
export function useAccessDenialHandler(): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const hasFullAccess = useAccount().access === 'full';

  useEffect(
    () =>
      subscribeToApiErrors((error) => {
        if (hasErrorCode(error, 'subscription_required')) {
          markAccountLapsed(queryClient);
          queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
          // `merge` keeps the destination of a Paywall that is already open.
          navigation.navigate('Paywall', undefined, { merge: true });
        } else if (hasErrorCode(error, 'verification_required', 'role_required')) {
          queryClient.invalidateQueries({ queryKey: accountQuery.queryKey, exact: true });
        }
      }),
    [navigation, queryClient],
  );

  useEffect(() => {
    if (hasFullAccess) {
      queryClient.invalidateQueries({
        predicate: ({ state }) => hasErrorCode(state.error, 'subscription_required'),
      });
    }
  }, [hasFullAccess, queryClient]);
}
