import type { UnknownAction } from '@reduxjs/toolkit';

import { i18n } from '../../shared/i18n';
import type { UserStorage } from '../../shared/storage/UserStorage';
import { showToast } from '../../shared/ui/toast';
import { answerQueueRestored } from '../attempts/answerQueueSlice';
import { draftsRestored } from '../drafts/draftsSlice';
import type { AppStore, RootState } from './store';

const READ_RETRY_DELAY_MS = 2000;

/** Restores the signed-in user's answer queue and drafts, then saves them until the user changes. */
export async function persistUserState(store: AppStore, storage: UserStorage): Promise<void> {
  await Promise.all([
    persistSlice(store, storage, 'answerQueue', answerQueueRestored),
    persistSlice(store, storage, 'drafts', draftsRestored),
  ]);
}

async function persistSlice<Name extends keyof RootState>(
  store: AppStore,
  storage: UserStorage,
  name: Name,
  createRestoreAction: (value: RootState[Name]) => UnknownAction,
): Promise<void> {
  const { session } = store.getState();
  const storedValue = await readWithRetry<RootState[Name]>(storage, name);
  if (storedValue && store.getState().session === session) {
    store.dispatch(createRestoreAction(storedValue));
  }

  let savedValue = store.getState()[name];
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (state.session !== session) {
      // The end of a session empties the slice, which must not overwrite the stored value.
      unsubscribe();
    } else if (state[name] !== savedValue) {
      savedValue = state[name];
      storage.writeValue(name, savedValue).catch(reportStorageFailure);
    }
  });
}

/** Continuing with an empty slice after a failed read would overwrite unsent answers and drafts. */
async function readWithRetry<Value>(storage: UserStorage, key: string): Promise<Value | undefined> {
  try {
    return await storage.readValue<Value>(key);
  } catch (error) {
    reportStorageFailure();
    // No retry can repair malformed JSON.
    if (error instanceof SyntaxError) {
      return undefined;
    }
    await new Promise<void>((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
    return readWithRetry(storage, key);
  }
}

function reportStorageFailure(): void {
  showToast(i18n.t('common.storageFailed'), 'danger');
}
