import type { Quiz, Theme } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { formatShortDate } from '../../shared/text/dates';
import { preventLineBreaks } from '../../shared/text/lineBreaks';
import type { QuizAction } from '../attempts/useQuizEntry';

const QUESTIONS_PER_MINUTE = 2;

export function describeWeek({
  weekStart,
  category,
}: Pick<Theme, 'weekStart' | 'category'>): string {
  return i18n.t('quiz.weekOf', {
    date: preventLineBreaks(formatShortDate(weekStart)),
    category: preventLineBreaks(i18n.t(`common.category.${category}`)),
  });
}

/** The number of attempts or, before the first, the quiz's length. */
export function describeQuiz(
  { attemptCount, bestScore, questionCount }: Quiz,
  isShort: boolean,
): string {
  const context = isShort ? 'short' : undefined;
  if (bestScore !== null) {
    return i18n.t('quiz.attempts', { context, count: attemptCount });
  }
  const minutes = Math.ceil(questionCount / QUESTIONS_PER_MINUTE);
  return i18n.t('quiz.duration', { context, count: questionCount, minutes });
}

export function describeOpenAttempt({ openAnswerCount, questionCount }: Quiz): string {
  return openAnswerCount
    ? i18n.t('quiz.answeredCount', { answered: openAnswerCount, total: questionCount })
    : i18n.t('quiz.inProgress');
}

/** The screen reader's label for a quiz card. */
export function buildQuizLabel(quiz: Quiz, themeTitle: string, action: QuizAction): string {
  return [
    i18n.t(`common.quizName.${quiz.kind}`),
    themeTitle,
    quiz.bestScore !== null && i18n.t('quiz.bestScoreLabel', { score: quiz.bestScore }),
    quiz.validated && i18n.t('quiz.validated'),
    i18n.t(`quiz.action.${action}`),
  ]
    .filter(Boolean)
    .join(', ');
}
