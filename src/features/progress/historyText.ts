import type { HistoryEntry } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { formatDate, formatShortDate } from '../../shared/text/dates';
import { preventLineBreaks } from '../../shared/text/lineBreaks';

/** "Synthesis quiz · 4 Jan" */
export function describeEntry({ quizKind, finishedAt }: HistoryEntry): string {
  return i18n.t('progress.history.details', {
    quiz: i18n.t(`common.quizName.${quizKind}`),
    date: preventLineBreaks(formatShortDate(finishedAt)),
  });
}

/** The screen reader's label for a finished attempt. */
export function buildEntryLabel(entry: HistoryEntry): string {
  return [
    entry.themeTitle,
    i18n.t(`common.quizName.${entry.quizKind}`),
    formatDate(entry.finishedAt),
    i18n.t('progress.history.scoreLabel', { score: entry.score }),
    entry.validated && i18n.t('quiz.validated'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The screen reader's label for a chart of `entries`, oldest first. */
export function buildChartLabel(entries: HistoryEntry[]): string | undefined {
  const [firstEntry] = entries;
  const lastEntry = entries[entries.length - 1];
  if (!firstEntry || !lastEntry) {
    return undefined;
  }
  const scores = entries.map(({ score }) => score);
  return i18n.t('progress.chart.summary', {
    count: entries.length,
    firstScore: firstEntry.score,
    firstDate: formatDate(firstEntry.finishedAt),
    lastScore: lastEntry.score,
    lastDate: formatDate(lastEntry.finishedAt),
    minScore: Math.min(...scores),
    maxScore: Math.max(...scores),
  });
}
