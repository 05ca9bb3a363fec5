import type { RepetitionSummary } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { formatBadgeCount } from '../../shared/text/counts';

export function describeDueQuestions({ dueCount, changedCount }: RepetitionSummary): string {
  const total = formatBadgeCount(dueCount);
  return changedCount > 0
    ? i18n.t('repetition.withChanges', { total, count: changedCount })
    : i18n.t('repetition.dueCount', { total, count: dueCount });
}

export function describeInterval(intervalDays: number | null): string {
  return intervalDays === null
    ? i18n.t('repetition.learned')
    : i18n.t('repetition.returns', { count: intervalDays });
}
