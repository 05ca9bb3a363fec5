import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AnswerRequest, Attempt } from '../../shared/api/generated/api.schemas';
import { userChanged } from '../session/sessionSlice';

export type QueueStatus =
  /** Nothing has failed so far. */
  | 'sending'
  /** The server was unreachable; the queue retries. */
  | 'delayed'
  /** The subscription lapsed; the queue resumes when it is renewed. */
  | 'locked'
  /** The server no longer accepts this attempt. */
  | 'refused'
  /** The attempt is scored, and the learner has not seen the result. */
  | 'finished';

export type QueuedAttempt = Pick<Attempt, 'id' | 'quizId' | 'themeTitle'> & {
  /** Answers that the server has not acknowledged, oldest first. */
  answers: AnswerRequest[];
  /** Every question is answered, so the finish request follows the answers. */
  isComplete: boolean;
  status: QueueStatus;
};

/** By attempt id. */
type AnswerQueueState = Record<string, QueuedAttempt>;

const initialState: AnswerQueueState = {};

export const answerQueueSlice = createSlice({
  name: 'answerQueue',
  initialState,
  reducers: {
    answerQueueRestored: (_state, action: PayloadAction<AnswerQueueState>) => action.payload,
    answersQueued: (state, { payload }: PayloadAction<Omit<QueuedAttempt, 'status'>>) => {
      const { answers = [], status = 'sending' } = state[payload.id] ?? {};
      const newAnswers = payload.answers.filter(
        ({ questionId }) => !answers.some((answer) => answer.questionId === questionId),
      );
      state[payload.id] = { ...payload, status, answers: [...answers, ...newAnswers] };
    },
    oldestAnswerSent: (state, action: PayloadAction<string>) => {
      const attempt = state[action.payload];
      attempt?.answers.shift();
      if (attempt?.answers.length === 0 && !attempt.isComplete) {
        delete state[action.payload];
      }
    },
    queueStatusChanged: (
      state,
      { payload }: PayloadAction<Pick<QueuedAttempt, 'id' | 'status'>>,
    ) => {
      const attempt = state[payload.id];
      if (attempt) {
        attempt.status = payload.status;
      }
    },
    attemptDequeued: (state, action: PayloadAction<string>) => {
      delete state[action.payload];
    },
  },
  selectors: {
    selectHasUnsentAnswers: (state) => Object.values(state).some(isUnsent),
  },
  extraReducers: (builder) => builder.addCase(userChanged, () => initialState),
});

export function isUnsent({ status }: QueuedAttempt): boolean {
  return status !== 'finished' && status !== 'refused';
}

export const {
  answerQueueRestored,
  answersQueued,
  attemptDequeued,
  oldestAnswerSent,
  queueStatusChanged,
} = answerQueueSlice.actions;
export const { selectHasUnsentAnswers } = answerQueueSlice.selectors;
