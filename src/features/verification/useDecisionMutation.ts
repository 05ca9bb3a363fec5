import {
  type InfiniteData,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { hasErrorCode } from '../../shared/api/ApiError';
import type {
  PendingSubmission,
  PendingSubmissionPage,
} from '../../shared/api/generated/api.schemas';
import { approveSubmission, rejectSubmission } from '../../shared/api/generated/verification';
import { updatePageItems } from '../../shared/api/queries';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { useDraft } from '../drafts/useDraft';
import { QUEUE_PAGES_QUERY_KEY, QUEUE_QUERY_KEY } from './queueQueries';

export type Decision = { outcome: 'approved' } | { outcome: 'rejected'; reason: string };

/** The reject reason being typed for a submission. A decision deletes it. */
export function useReasonDraft(submissionId: string): [string, (text: string) => void] {
  return useDraft(`rejectReason/${submissionId}`);
}

/** Calls `onDequeued` once the submission has left the queue, by this decision or an earlier one. */
export function useDecisionMutation(
  submission: PendingSubmission,
  onDequeued: () => void,
): UseMutationResult<unknown, Error, Decision> {
  const queryClient = useQueryClient();
  const [, setReasonDraft] = useReasonDraft(submission.id);

  const dequeueSubmission = (): void => {
    setReasonDraft('');
    queryClient.setQueryData<InfiniteData<PendingSubmissionPage>>(
      QUEUE_PAGES_QUERY_KEY,
      (data) =>
        data && updatePageItems(data, (items) => items.filter(({ id }) => id !== submission.id)),
    );
    queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY });
    onDequeued();
  };

  return useMutation({
    mutationFn: (decision) =>
      decision.outcome === 'approved'
        ? approveSubmission(submission.id)
        : rejectSubmission(submission.id, { reason: decision.reason }),
    onSuccess: (_response, { outcome }) => {
      showToast(i18n.t(`verification.review.${outcome}`, { name: submission.displayName }));
      dequeueSubmission();
    },
    onError: (error) => {
      showErrorToast(error);
      if (hasErrorCode(error, 'submission_outdated', 'not_found')) {
        dequeueSubmission();
      }
    },
  });
}
