import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootRoutes } from '../../shared/navigation/routes';
import { useAccount } from './accountQuery';

type SubscriberNavigation = {
  isLocked: boolean;
  /** Opens a route that needs a subscription, or the Paywall, which opens it after a purchase. */
  openRoute: <Name extends keyof RootRoutes>(
    name: Name,
    params: RootRoutes[Name],
    mode?: 'push' | 'replace',
  ) => void;
};

export function useSubscriberNavigation(): SubscriberNavigation {
  const navigation = useNavigation();
  const isLocked = useAccount().access !== 'full';

  return {
    isLocked,
    openRoute: (name, params, mode = 'push') => {
      if (isLocked) {
        navigation.navigate('Paywall', { destination: { name, params, mode } });
      } else if (navigation.isFocused()) {
        // The second tap of a double tap arrives after the screen has lost focus.
        navigation.dispatch(StackActions[mode](name, params));
      }
    },
  };
}
