import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';

import { answerQueueSlice } from '../attempts/answerQueueSlice';
import { draftsSlice } from '../drafts/draftsSlice';
import { sessionSlice } from '../session/sessionSlice';

const reducer = combineSlices(sessionSlice, answerQueueSlice, draftsSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<RootState>;

export function createAppStore(): AppStore {
  // The development checks scan the whole state on each keystroke; Immer already freezes it.
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
