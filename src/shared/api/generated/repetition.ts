import type {
  AnswerRequest,
  RepetitionAnswer,
  RepetitionBatch,
  RepetitionSummary,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Count the caller's due questions. It needs no subscription.
 */
export const getRepetitionSummary = (
  options?: SecondParameter<typeof sendRequest<RepetitionSummary>>,
) => {
  return sendRequest<RepetitionSummary>({ url: `/repetition`, method: 'GET' }, options);
};
/**
 * The first answer is final: until the question is due again, any further answer changes nothing
and returns the feedback on the first. Any other question that is not due fails with `not_found`.
 * @summary Answer a due question.
 */
export const submitRepetitionAnswer = (
  answerRequest: AnswerRequest,
  options?: SecondParameter<typeof sendRequest<RepetitionAnswer>>,
) => {
  return sendRequest<RepetitionAnswer>(
    {
      url: `/repetition/answers`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: answerRequest,
    },
    options,
  );
};
/**
 * @summary Get up to 10 due questions: changed answers first, then the longest overdue.
 */
export const getRepetitionBatch = (
  options?: SecondParameter<typeof sendRequest<RepetitionBatch>>,
) => {
  return sendRequest<RepetitionBatch>({ url: `/repetition/batch`, method: 'GET' }, options);
};
export type GetRepetitionSummaryResult = NonNullable<
  Awaited<ReturnType<typeof getRepetitionSummary>>
>;
export type SubmitRepetitionAnswerResult = NonNullable<
  Awaited<ReturnType<typeof submitRepetitionAnswer>>
>;
export type GetRepetitionBatchResult = NonNullable<Awaited<ReturnType<typeof getRepetitionBatch>>>;
