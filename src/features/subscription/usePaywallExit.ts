import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PaywallDestination } from '../../shared/navigation/subscriptionRoutes';
import { accountQuery } from '../account/accountQuery';

/** Closes the Paywall as soon as the account has full access, and opens `destination`. */
export function usePaywallExit(destination: PaywallDestination | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // A learner whose subscription the cached account predates must not be asked to pay again.
  const { data: account } = useQuery({ ...accountQuery, refetchOnMount: 'always' });
  const hasFullAccess = account?.access === 'full';

  const exitPaywall = useEffectEvent(() => {
    navigation.goBack();
    if (destination) {
      const { name, params, mode = 'push' } = destination;
      navigation.dispatch(StackActions[mode](name, params));
    }
  });

  useEffect(() => {
    if (hasFullAccess && isFocused) {
      exitPaywall();
    }
  }, [hasFullAccess, isFocused]);
}
