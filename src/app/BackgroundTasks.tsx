import { useAccessDenialHandler } from '../features/account/useAccessDenialHandler';
import { useAnswerQueueSync } from '../features/attempts/useAnswerQueueSync';
import { useEditorAutosave } from '../features/editor/useEditorAutosave';
import { useLiveMessages } from '../features/messages/useLiveMessages';
import { useDeviceRegistration } from '../features/notifications/useDeviceRegistration';
import { useSheetSync } from '../features/sheets/useSheetSync';
import { useReceiptSync } from '../features/subscription/useReceiptSync';

/** Work that runs for as long as an approved account is signed in, whatever the screen. */
export const BackgroundTasks = (): null => {
  useAccessDenialHandler();
  useAnswerQueueSync();
  useLiveMessages();
  useDeviceRegistration();
  useReceiptSync();
  useSheetSync();
  useEditorAutosave();
  return null;
};
