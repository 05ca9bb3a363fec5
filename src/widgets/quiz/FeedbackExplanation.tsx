import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Feedback } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { AnswerComparison } from '../revisions/AnswerComparison';
import { OutcomeHeading } from './OutcomeHeading';

type FeedbackExplanationProps = { stem: string; feedback: Feedback; scoreGain?: number };

/** The outcome and its explanation or, for an outdated question, the current answer instead. */
export const FeedbackExplanation = ({
  stem,
  feedback: { outcome, explanation, answerChange },
  scoreGain,
}: FeedbackExplanationProps): ReactElement => {
  const { t } = useTranslation();
  if (answerChange) {
    return (
      <>
        <OutcomeHeading state="outdated" scoreGain={scoreGain} />
        <AnswerComparison earlierStem={stem} currentAnswer={answerChange.currentAnswer} />
        <AppText variant="caption" color="textSecondary">
          {t('revisions.scoredOnEarlierVersion')}
        </AppText>
      </>
    );
  }
  return (
    <>
      <OutcomeHeading state={outcome} scoreGain={scoreGain} />
      <AppText variant="explanation">{explanation}</AppText>
    </>
  );
};
