import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { isTransientError } from '../../shared/api/ApiError';
import { registerDevice, unregisterDevice } from '../../shared/api/generated/notifications';
import { useSyncTriggers } from '../../shared/hooks/useSyncTriggers';
import { useServices } from '../../shared/services/environment';
import {
  PERMISSION_QUERY_KEY,
  useNotificationSettingsQuery,
  usePushPermission,
} from './notificationQueries';

/** The next sync retries, and until then the server announces themes by email. */
function logSyncFailure(error: unknown): void {
  if (!isTransientError(error)) {
    console.warn(error);
  }
}

/**
 * While the user is opted in, asks for the permission and keeps the push token registered. Without
 * the permission it unregisters the token, so that the server falls back to email.
 */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const isOptedIn = useNotificationSettingsQuery().data?.newThemes ?? false;
  const permission = usePushPermission();

  const refetchPermission = useCallback(
    () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
    [queryClient],
  );

  const syncDevice = useCallback(() => {
    if (!push || !isOptedIn) {
      return;
    }
    if (permission === 'undetermined') {
      push.requestPermission().then(refetchPermission).catch(logSyncFailure);
    } else if (permission === 'granted') {
      push.getDevice().then(registerDevice).catch(logSyncFailure);
    } else if (permission === 'denied') {
      unregisterDevice().catch(logSyncFailure);
    }
  }, [isOptedIn, permission, push, refetchPermission]);

  useSyncTriggers(syncDevice);
  useEffect(
    () =>
      push?.subscribeToChanges(async () => {
        await refetchPermission();
        // A changed permission starts its own sync.
        if (queryClient.getQueryData(PERMISSION_QUERY_KEY) === permission) {
          syncDevice();
        }
      }),
    [permission, push, queryClient, refetchPermission, syncDevice],
  );
}
