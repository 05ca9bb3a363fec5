import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState = {
  /** False until the stored tokens have been read. */
  isRestored: boolean;
  userId: string | null;
};

const initialState: SessionState = { isRestored: false, userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged: (_state, action: PayloadAction<string | null>) => ({
      isRestored: true,
      userId: action.payload,
    }),
  },
});

export const { userChanged } = sessionSlice.actions;
