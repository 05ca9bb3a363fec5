import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '../../shared/api/ApiError';
import { subscribeToApiErrors } from '../../shared/api/client';
import { accountQuery } from './accountQuery';

/** A 403 means that the cached account is outdated: reloading it selects the right screens. */
export function useAccessDenialHandler(): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToApiErrors((error) => {
        if (
          hasErrorCode(error, 'verification_required', 'subscription_required', 'role_required')
        ) {
          queryClient.invalidateQueries({ queryKey: accountQuery.queryKey, exact: true });
        }
        if (hasErrorCode(error, 'subscription_required')) {
          navigation.navigate('Paywall');
        }
      }),
    [navigation, queryClient],
  );
}
