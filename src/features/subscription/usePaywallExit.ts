import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { PaywallDestination } from '../../shared/navigation/subscriptionRoutes';
import { useAccount } from '../account/accountQuery';

/** Closes the Paywall as soon as the account has full access, and opens `destination`. */
export function usePaywallExit(destination: PaywallDestination | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasFullAccess = useAccount().access === 'full';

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
