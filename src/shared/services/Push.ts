import type { RegisterDeviceRequest } from '../api/generated/api.schemas';

export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** The phone's side of a push service. Each `subscribe` function returns its unsubscribe function. */
export type Push = {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<void>;
  /** Opens the app's notification settings in the system. */
  openSettings: () => Promise<void>;
  getDevice: () => Promise<RegisterDeviceRequest>;
  /** Reports a new token or a change of permission. */
  subscribeToChanges: (listener: () => void) => () => void;
  /** Reports each tap on a notification once, including the one that launched the app. */
  subscribeToTaps: (listener: (notification: { themeId: string }) => void) => () => void;
};
