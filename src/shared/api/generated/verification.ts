import type {
  Account,
  ListPendingSubmissionsParams,
  PendingSubmissionCount,
  PendingSubmissionPage,
  ProofForm,
  ProofImage,
  SubmissionRejection,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Submit a profile and a proof of professional status, for the first time or after a rejection.
 */
export const submitProof = (
  proofForm: ProofForm,
  options?: SecondParameter<typeof sendRequest<Account>>,
) => {
  const formData = new FormData();
  formData.append(`displayName`, proofForm.displayName);
  formData.append(`profession`, proofForm.profession);
  formData.append(`proof`, proofForm.proof);

  return sendRequest<Account>(
    {
      url: `/profile/proof`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
    },
    options,
  );
};
/**
 * @summary List the submissions that await a decision, oldest first.
 */
export const listPendingSubmissions = (
  params?: ListPendingSubmissionsParams,
  options?: SecondParameter<typeof sendRequest<PendingSubmissionPage>>,
) => {
  return sendRequest<PendingSubmissionPage>(
    { url: `/staff/verifications`, method: 'GET', params },
    options,
  );
};
/**
 * @summary Count the submissions that await a decision.
 */
export const countPendingSubmissions = (
  options?: SecondParameter<typeof sendRequest<PendingSubmissionCount>>,
) => {
  return sendRequest<PendingSubmissionCount>(
    { url: `/staff/verifications/count`, method: 'GET' },
    options,
  );
};
/**
 * @summary Approve a submission. One that is already decided or replaced returns 409.
 */
export const approveSubmission = (
  id: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/staff/verifications/${id}/approve`, method: 'POST' }, options);
};
/**
 * @summary Get the image of a submission that awaits a decision.
 */
export const getProofImage = (
  id: string,
  options?: SecondParameter<typeof sendRequest<ProofImage>>,
) => {
  return sendRequest<ProofImage>(
    { url: `/staff/verifications/${id}/proof`, method: 'GET' },
    options,
  );
};
/**
 * @summary Reject a submission. One that is already decided or replaced returns 409.
 */
export const rejectSubmission = (
  id: string,
  submissionRejection: SubmissionRejection,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/staff/verifications/${id}/reject`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: submissionRejection,
    },
    options,
  );
};
export type SubmitProofResult = NonNullable<Awaited<ReturnType<typeof submitProof>>>;
export type ListPendingSubmissionsResult = NonNullable<
  Awaited<ReturnType<typeof listPendingSubmissions>>
>;
export type CountPendingSubmissionsResult = NonNullable<
  Awaited<ReturnType<typeof countPendingSubmissions>>
>;
export type ApproveSubmissionResult = NonNullable<Awaited<ReturnType<typeof approveSubmission>>>;
export type GetProofImageResult = NonNullable<Awaited<ReturnType<typeof getProofImage>>>;
export type RejectSubmissionResult = NonNullable<Awaited<ReturnType<typeof rejectSubmission>>>;
