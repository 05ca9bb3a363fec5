import { deviceStorage } from '../../shared/storage/deviceStorage';
import { UserStorage } from '../../shared/storage/UserStorage';
import { draftChanged } from '../drafts/draftsSlice';
import { userChanged } from '../session/sessionSlice';
import { persistUserState } from './persistUserState';
import { createAppStore } from './store';

async function signIn(store, userId) {
  const storage = new UserStorage(userId);
  store.dispatch(userChanged(userId));
  await persistUserState(store, storage);
  return storage;
}

async function createStoreWithDraft() {
  const store = createAppStore();
  const storage = await signIn(store, 'first');
  store.dispatch(draftChanged({ key: 'reply', text: 'Unsent' }));
  await storage.waitForWrites();
  return store;
}

it('restores a draft after a restart', async () => {
  await createStoreWithDraft();
  const restartedStore = createAppStore();

  await signIn(restartedStore, 'first');

  expect(restartedStore.getState().drafts).toEqual({ reply: 'Unsent' });
});

it('keeps a draft when the session expires and the same user returns', async () => {
  const store = await createStoreWithDraft();
  store.dispatch(userChanged(null));

  await signIn(store, 'first');

  expect(store.getState().drafts).toEqual({ reply: 'Unsent' });
});

it('gives a second user none of the first user’s drafts', async () => {
  const store = await createStoreWithDraft();

  await signIn(store, 'second');

  expect(store.getState().drafts).toEqual({});
});

it('restores a draft although the first read fails', async () => {
  await createStoreWithDraft();
  const restartedStore = createAppStore();
  const error = new Error('database is locked');
  jest.spyOn(deviceStorage, 'getItem').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  jest.useFakeTimers();

  await Promise.all([signIn(restartedStore, 'first'), jest.advanceTimersByTimeAsync(2000)]);

  expect(restartedStore.getState().drafts).toEqual({ reply: 'Unsent' });
});
