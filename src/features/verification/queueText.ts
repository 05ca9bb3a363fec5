import type { PendingSubmission } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { formatRelativeTime } from '../../shared/text/dates';

/** "Student · submitted 3 h ago" */
export function describeSubmission({
  profession,
  submissionNumber,
  submittedAt,
}: PendingSubmission): string {
  return i18n.t(`verification.queue.${submissionNumber > 1 ? 'resubmitted' : 'submitted'}`, {
    profession: i18n.t(`common.profession.${profession}`),
    time: formatRelativeTime(submittedAt),
  });
}
