import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { NotificationSettings } from '../../shared/api/generated/api.schemas';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../../shared/api/generated/notifications';
import { MAX_PERSIST_DAYS } from '../../shared/api/queries';
import { useServices } from '../../shared/services/environment';
import type { PushPermission } from '../../shared/services/Push';
import { showErrorToast } from '../../shared/ui/toast';

const SETTINGS_QUERY_KEY = ['notificationSettings'];
export const PERMISSION_QUERY_KEY = ['pushPermission'];

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => getNotificationSettings(),
    meta: { persistDays: MAX_PERSIST_DAYS },
  });
}

/** `unavailable` in a build without a push service, and `undefined` until it has been read. */
export function usePushPermission(): PushPermission | 'unavailable' | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: async () => push?.getPermission() ?? ('unavailable' as const),
    // The user can change it in the system settings.
    refetchOnWindowFocus: 'always',
  }).data;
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
