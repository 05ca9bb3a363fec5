import { useCallback, useEffect } from 'react';

import { registerDevice, unregisterDevice } from '../../shared/api/generated/notifications';
import { useSyncTriggers } from '../../shared/hooks/useSyncTriggers';
import { useServices } from '../../shared/services/environment';
import { useNotificationSettingsQuery, usePushStateQuery } from './notificationQueries';

/**
 * While the user is opted in, asks for the permission and keeps the push token registered. Without
 * the permission it unregisters the token, so that the server falls back to email.
 */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const isOptedIn = useNotificationSettingsQuery().data?.newThemes ?? false;
  const { data: pushState, refetch: refetchPushState } = usePushStateQuery();
  const needsPrompt = isOptedIn && pushState?.permission === 'undetermined';

  useEffect(() => push?.subscribeToChanges(() => refetchPushState()), [push, refetchPushState]);

  useEffect(() => {
    if (needsPrompt) {
      push?.requestPermission().then(() => refetchPushState(), console.warn);
    }
  }, [needsPrompt, push, refetchPushState]);

  const syncDevice = useCallback(() => {
    if (isOptedIn && pushState && pushState.permission !== 'undetermined') {
      const request = pushState.device ? registerDevice(pushState.device) : unregisterDevice();
      // The next trigger retries a failed request.
      request.catch(() => undefined);
    }
  }, [isOptedIn, pushState]);
  useSyncTriggers(syncDevice);
}
