import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports connectivity and foreground state to TanStack Query, where the app reads both. */
export function observeDeviceState(apiUrl: string): () => void {
  // By default NetInfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
