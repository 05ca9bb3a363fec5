import { useAccessDenialHandler } from '../features/account/useAccessDenialHandler';
import { useAnswerQueueSync } from '../features/attempts/useAnswerQueueSync';
import { useLiveMessages } from '../features/messages/useLiveMessages';
import { useDeviceRegistration } from '../features/notifications/useDeviceRegistration';

/** Work that runs for as long as an approved account is signed in, whatever the screen. */
export const BackgroundTasks = (): null => {
  useAccessDenialHandler();
  useAnswerQueueSync();
  useLiveMessages();
  useDeviceRegistration();
  return null;
};
