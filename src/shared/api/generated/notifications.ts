import type { NotificationSettings, RegisterDeviceRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * It replaces the session's previous token, and moves from any other session that had it.
 * @summary Register the push token of the caller's session.
 */
export const registerDevice = (
  registerDeviceRequest: RegisterDeviceRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/devices`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: registerDeviceRequest,
    },
    options,
  );
};
/**
 * @summary Unregister the push token of the caller's session. Signing out does the same.
 */
export const unregisterDevice = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/devices`, method: 'DELETE' }, options);
};
/**
 * @summary Get the caller's notification settings.
 */
export const getNotificationSettings = (
  options?: SecondParameter<typeof sendRequest<NotificationSettings>>,
) => {
  return sendRequest<NotificationSettings>(
    { url: `/notification-settings`, method: 'GET' },
    options,
  );
};
/**
 * @summary Replace the caller's notification settings.
 */
export const updateNotificationSettings = (
  notificationSettings: NotificationSettings,
  options?: SecondParameter<typeof sendRequest<NotificationSettings>>,
) => {
  return sendRequest<NotificationSettings>(
    {
      url: `/notification-settings`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: notificationSettings,
    },
    options,
  );
};
export type RegisterDeviceResult = NonNullable<Awaited<ReturnType<typeof registerDevice>>>;
export type UnregisterDeviceResult = NonNullable<Awaited<ReturnType<typeof unregisterDevice>>>;
export type GetNotificationSettingsResult = NonNullable<
  Awaited<ReturnType<typeof getNotificationSettings>>
>;
export type UpdateNotificationSettingsResult = NonNullable<
  Awaited<ReturnType<typeof updateNotificationSettings>>
>;
