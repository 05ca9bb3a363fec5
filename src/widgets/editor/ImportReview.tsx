import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionDraft } from '../../shared/api/generated/api.schemas';
import { useDoubleTapGuard } from '../../shared/hooks/useDoubleTapGuard';
import { Button } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Footer } from '../../shared/ui/Footer';
import { Notice } from '../../shared/ui/Notice';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { QuestionSummary } from './QuestionSummary';

type ImportReviewProps = {
  questions: QuestionDraft[];
  /** Number of questions that the quiz already has. */
  existingCount: number;
  maxQuestionCount: number;
  onEdit: () => void;
  onAdd: () => void;
};

export const ImportReview = ({
  questions,
  existingCount,
  maxQuestionCount,
  onEdit,
  onAdd,
}: ImportReviewProps): ReactElement => {
  const { t } = useTranslation();
  const isGuarded = useDoubleTapGuard();
  const count = questions.length;
  const remainingCount = maxQuestionCount - existingCount;

  return (
    <>
      <ScrollContent>
        {count > remainingCount ? (
          <Notice
            tone="danger"
            message={t('editor.import.overLimit', { limit: maxQuestionCount, remainingCount })}
          />
        ) : (
          <Notice tone="success" message={t('editor.import.found', { count })} />
        )}
        {questions.map((question, index) => (
          <QuestionSummary
            key={question.questionKey}
            question={question}
            index={existingCount + index}
          />
        ))}
      </ScrollContent>
      <Footer>
        <EqualColumns>
          <Button variant="secondary" label={t('editor.import.editText')} onPress={onEdit} />
          <Button
            label={t('editor.import.add')}
            isDisabled={isGuarded || count > remainingCount}
            onPress={onAdd}
          />
        </EqualColumns>
      </Footer>
    </>
  );
};
