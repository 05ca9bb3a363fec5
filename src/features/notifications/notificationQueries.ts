import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  NotificationSettings,
  RegisterDeviceRequest,
} from '../../shared/api/generated/api.schemas';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../../shared/api/generated/notifications';
import { MAX_PERSIST_DAYS } from '../../shared/api/queries';
import { useServices } from '../../shared/services/environment';
import type { Push, PushPermission } from '../../shared/services/Push';
import { showErrorToast } from '../../shared/ui/toast';

const SETTINGS_QUERY_KEY = ['notificationSettings'];

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => getNotificationSettings(),
    meta: { persistDays: MAX_PERSIST_DAYS },
  });
}

/** `device` is null without the permission. */
type PushState = { permission: PushPermission; device: RegisterDeviceRequest | null };

async function readPushState(push: Push): Promise<PushState> {
  const permission = await push.getPermission();
  return { permission, device: permission === 'granted' ? await push.getDevice() : null };
}

/** Has no data in a build without a push service. */
export function usePushStateQuery(): UseQueryResult<PushState> {
  const { push } = useServices();
  return useQuery({
    queryKey: ['pushState'],
    queryFn: push ? () => readPushState(push) : skipToken,
    // The user can change the permission in the system settings.
    refetchOnWindowFocus: 'always',
  });
}

export function useNotificationSettingsMutation(): UseMutationResult<
  NotificationSettings,
  Error,
  NotificationSettings
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (settings) => updateNotificationSettings(settings),
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: 'notificationSettings' },
    onMutate: () => queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
    onError: showErrorToast,
  });
}
