import type {
  ListReportedPostsParams,
  ListSuspendedMembersParams,
  MemberPage,
  OpenReportCount,
  ReportDecision,
  ReportedPostPage,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary List reported posts: open ones by patient data and then age, decided ones latest first.
 */
export const listReportedPosts = (
  params?: ListReportedPostsParams,
  options?: SecondParameter<typeof sendRequest<ReportedPostPage>>,
) => {
  return sendRequest<ReportedPostPage>({ url: `/staff/reports`, method: 'GET', params }, options);
};
/**
 * @summary Count the reported posts that await a decision.
 */
export const countOpenReports = (
  options?: SecondParameter<typeof sendRequest<OpenReportCount>>,
) => {
  return sendRequest<OpenReportCount>({ url: `/staff/reports/count`, method: 'GET' }, options);
};
/**
 * @summary Hide a reported post, dismiss its reports, or return it to the open queue.
 */
export const decideReport = (
  id: string,
  reportDecision: ReportDecision,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/staff/reports/${id}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: reportDecision,
    },
    options,
  );
};
/**
 * @summary List the members whose posting is suspended, latest first.
 */
export const listSuspendedMembers = (
  params?: ListSuspendedMembersParams,
  options?: SecondParameter<typeof sendRequest<MemberPage>>,
) => {
  return sendRequest<MemberPage>({ url: `/staff/suspensions`, method: 'GET', params }, options);
};
/**
 * @summary Suspend a member's posting until a trainer restores it.
 */
export const suspendPosting = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/staff/suspensions/${id}`, method: 'PUT' }, options);
};
/**
 * @summary Let a suspended member post again.
 */
export const restorePosting = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/staff/suspensions/${id}`, method: 'DELETE' }, options);
};
export type ListReportedPostsResult = NonNullable<Awaited<ReturnType<typeof listReportedPosts>>>;
export type CountOpenReportsResult = NonNullable<Awaited<ReturnType<typeof countOpenReports>>>;
export type DecideReportResult = NonNullable<Awaited<ReturnType<typeof decideReport>>>;
export type ListSuspendedMembersResult = NonNullable<
  Awaited<ReturnType<typeof listSuspendedMembers>>
>;
export type SuspendPostingResult = NonNullable<Awaited<ReturnType<typeof suspendPosting>>>;
export type RestorePostingResult = NonNullable<Awaited<ReturnType<typeof restorePosting>>>;
