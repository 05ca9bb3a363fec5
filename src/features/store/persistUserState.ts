import type { UnknownAction } from '@reduxjs/toolkit';

import { i18n } from '../../shared/i18n';
import type { UserStorage } from '../../shared/storage/UserStorage';
import { showToast } from '../../shared/ui/toast';
import { answerQueueRestored } from '../attempts/answerQueueSlice';
import { draftsRestored } from '../drafts/draftsSlice';
import type { AppStore, RootState } from './store';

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
  const storedValue = await storage.readValue<RootState[Name]>(name).catch(reportStorageFailure);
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

function reportStorageFailure(): undefined {
  showToast(i18n.t('common.storageFailed'), 'danger');
}
