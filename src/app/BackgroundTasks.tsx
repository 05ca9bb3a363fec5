import { useAccessDenialHandler } from '../features/account/useAccessDenialHandler';
import { useAnswerQueueSync } from '../features/attempts/useAnswerQueueSync';

/** Work that runs for as long as an approved account is signed in, whatever the screen. */
export const BackgroundTasks = (): null => {
  useAccessDenialHandler();
  useAnswerQueueSync();
  return null;
};
