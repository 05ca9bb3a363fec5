import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listQuestionProblems } from '../../features/editor/checklist';
import { describeQuestionProblems } from '../../features/editor/editorText';
import { isQuestionTooLong } from '../../features/editor/quizEditing';
import type { QuestionDraft, ThemeDraft } from '../../shared/api/generated/api.schemas';
import { Notice } from '../../shared/ui/Notice';

type QuestionProblemsProps = { draft: ThemeDraft; question: QuestionDraft };

/** Renders nothing for a question that has no problem. */
export const QuestionProblems = ({
  draft,
  question,
}: QuestionProblemsProps): ReactElement | null => {
  const { t } = useTranslation();
  if (isQuestionTooLong(question)) {
    return <Notice tone="danger" message={t('editor.question.tooLong')} />;
  }
  const problems = listQuestionProblems(draft, question.questionKey);
  if (problems.length === 0) {
    return null;
  }
  const isBlocking = problems.some((item) => draft.checklist.blockers.includes(item));
  return (
    <Notice tone={isBlocking ? 'warning' : 'accent'} message={describeQuestionProblems(problems)} />
  );
};
