import type { PendingSubmission } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { formatRelativeTime } from '../../shared/text/dates';

/** The server stops counting here. */
const MAX_QUEUE_COUNT = 100;

export function formatQueueCount(count: number): string {
  return count < MAX_QUEUE_COUNT
    ? String(count)
    : i18n.t('verification.queue.cappedCount', { limit: MAX_QUEUE_COUNT });
}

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
