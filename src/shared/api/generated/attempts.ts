import type {
  AnswerRequest,
  Attempt,
  AttemptAnswer,
  QuizStatistics,
  StartAttemptRequest,
  ThemeQuestionStatistics,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Start an attempt with shuffled questions, or resume the open one.
 */
export const startAttempt = (
  startAttemptRequest: StartAttemptRequest,
  options?: SecondParameter<typeof sendRequest<Attempt>>,
) => {
  return sendRequest<Attempt>(
    {
      url: `/attempts`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: startAttemptRequest,
    },
    options,
  );
};
/**
 * @summary Get one of the caller's attempts.
 */
export const getAttempt = (id: string, options?: SecondParameter<typeof sendRequest<Attempt>>) => {
  return sendRequest<Attempt>({ url: `/attempts/${id}`, method: 'GET' }, options);
};
/**
 * The first answer is final: repeating it returns the same grade, and a different answer fails
with `answer_conflict`.
 * @summary Answer one question.
 */
export const submitAnswer = (
  id: string,
  answerRequest: AnswerRequest,
  options?: SecondParameter<typeof sendRequest<AttemptAnswer>>,
) => {
  return sendRequest<AttemptAnswer>(
    {
      url: `/attempts/${id}/answers`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: answerRequest,
    },
    options,
  );
};
/**
 * @summary Finish an attempt whose questions are all answered. Repeating it returns the same result.
 */
export const finishAttempt = (
  id: string,
  options?: SecondParameter<typeof sendRequest<Attempt>>,
) => {
  return sendRequest<Attempt>({ url: `/attempts/${id}/finish`, method: 'POST' }, options);
};
/**
 * @summary Compare the caller's best score with all learners' best scores.
 */
export const getQuizStatistics = (
  id: string,
  options?: SecondParameter<typeof sendRequest<QuizStatistics>>,
) => {
  return sendRequest<QuizStatistics>({ url: `/quizzes/${id}/stats`, method: 'GET' }, options);
};
/**
 * @summary Get first-attempt statistics for each question of a theme, withdrawn or not.
 */
export const getQuestionStatistics = (
  id: string,
  options?: SecondParameter<typeof sendRequest<ThemeQuestionStatistics>>,
) => {
  return sendRequest<ThemeQuestionStatistics>(
    { url: `/staff/themes/${id}/question-statistics`, method: 'GET' },
    options,
  );
};
export type StartAttemptResult = NonNullable<Awaited<ReturnType<typeof startAttempt>>>;
export type GetAttemptResult = NonNullable<Awaited<ReturnType<typeof getAttempt>>>;
export type SubmitAnswerResult = NonNullable<Awaited<ReturnType<typeof submitAnswer>>>;
export type FinishAttemptResult = NonNullable<Awaited<ReturnType<typeof finishAttempt>>>;
export type GetQuizStatisticsResult = NonNullable<Awaited<ReturnType<typeof getQuizStatistics>>>;
export type GetQuestionStatisticsResult = NonNullable<
  Awaited<ReturnType<typeof getQuestionStatistics>>
>;
