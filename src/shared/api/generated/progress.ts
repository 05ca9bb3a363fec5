import type { HistoryEntry, HistoryPage, ListHistoryParams, Progress } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Get the user's totals over finished attempts.
 */
export const getProgress = (options?: SecondParameter<typeof sendRequest<Progress>>) => {
  return sendRequest<Progress>({ url: `/progress`, method: 'GET' }, options);
};
/**
 * @summary List the user's finished attempts, newest first.
 */
export const listHistory = (
  params?: ListHistoryParams,
  options?: SecondParameter<typeof sendRequest<HistoryPage>>,
) => {
  return sendRequest<HistoryPage>({ url: `/progress/history`, method: 'GET', params }, options);
};
/**
 * @summary Email the user a CSV file of their best score at each quiz. Fails with 409 if there is none.
 */
export const sendLearningRecord = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/progress/record`, method: 'POST' }, options);
};
/**
 * @summary Get the user's last 1,000 finished attempts, oldest first.
 */
export const getScoreTimeline = (options?: SecondParameter<typeof sendRequest<HistoryEntry[]>>) => {
  return sendRequest<HistoryEntry[]>({ url: `/progress/timeline`, method: 'GET' }, options);
};
export type GetProgressResult = NonNullable<Awaited<ReturnType<typeof getProgress>>>;
export type ListHistoryResult = NonNullable<Awaited<ReturnType<typeof listHistory>>>;
export type SendLearningRecordResult = NonNullable<Awaited<ReturnType<typeof sendLearningRecord>>>;
export type GetScoreTimelineResult = NonNullable<Awaited<ReturnType<typeof getScoreTimeline>>>;
