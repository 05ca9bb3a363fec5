import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState = {
  /** False until the stored tokens have been read. */
  isRestored: boolean;
  userId: string | null;
  /** The server ended the last session, not the user. */
  isRevoked: boolean;
};

const initialState: SessionState = { isRestored: false, userId: null, isRevoked: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged: (_state, action: PayloadAction<string | null>) => ({
      isRestored: true,
      userId: action.payload,
      isRevoked: false,
    }),
    sessionRevoked: (state) => {
      state.isRevoked = true;
    },
  },
});

export const { sessionRevoked, userChanged } = sessionSlice.actions;
