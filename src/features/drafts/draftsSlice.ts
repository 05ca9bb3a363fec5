import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { userChanged } from '../session/sessionSlice';

/** Unsent text by draft key. */
type DraftsState = Record<string, string>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored: (_state, action: PayloadAction<DraftsState>) => action.payload,
    draftChanged: (state, { payload }: PayloadAction<{ key: string; text: string }>) => {
      if (payload.text === '') {
        delete state[payload.key];
      } else {
        state[payload.key] = payload.text;
      }
    },
  },
  extraReducers: (builder) => builder.addCase(userChanged, () => initialState),
});

export const { draftChanged, draftsRestored } = draftsSlice.actions;
