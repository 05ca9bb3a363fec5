import type { RevisionNotice } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Mark a revision, and the earlier ones of its theme, as read.
 */
export const markRevisionRead = (
  id: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/revisions/${id}/read`, method: 'PUT' }, options);
};
/**
 * @summary Get what changed in a theme since the caller studied it.
 */
export const getRevisionNotice = (
  id: string,
  options?: SecondParameter<typeof sendRequest<RevisionNotice>>,
) => {
  return sendRequest<RevisionNotice>({ url: `/themes/${id}/revisions`, method: 'GET' }, options);
};
export type MarkRevisionReadResult = NonNullable<Awaited<ReturnType<typeof markRevisionRead>>>;
export type GetRevisionNoticeResult = NonNullable<Awaited<ReturnType<typeof getRevisionNotice>>>;
