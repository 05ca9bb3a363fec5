import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrentAnswer } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Notice } from '../../shared/ui/Notice';
import { AnswerBlock } from './AnswerBlock';

type AnswerComparisonProps = {
  earlierStem: string;
  /** Omit it where the screen already shows the earlier options. */
  earlierOptionTexts?: string[];
  /** Null if the question was removed. */
  currentAnswer: CurrentAnswer | null;
};

export const AnswerComparison = ({
  earlierStem,
  earlierOptionTexts,
  currentAnswer,
}: AnswerComparisonProps): ReactElement => {
  const { t } = useTranslation();
  const earlierBlock = earlierOptionTexts && (
    <AnswerBlock
      kind="earlierAnswer"
      optionTexts={earlierOptionTexts}
      comparedTexts={currentAnswer?.optionTexts}
    />
  );

  if (!currentAnswer) {
    return (
      <>
        {earlierBlock}
        <Notice
          tone="warning"
          title={t('revisions.removedTitle')}
          message={t('revisions.removedMessage')}
        />
      </>
    );
  }
  return (
    <>
      {currentAnswer.stem !== earlierStem && (
        <AppText variant="labelMedium">
          {t('revisions.currentStem', { stem: currentAnswer.stem })}
        </AppText>
      )}
      <EqualColumns minColumnWidth={150} gap={8}>
        {earlierBlock}
        <AnswerBlock
          kind="currentAnswer"
          optionTexts={currentAnswer.optionTexts}
          comparedTexts={earlierOptionTexts}
        />
      </EqualColumns>
      <AppText variant="explanation">{currentAnswer.explanation}</AppText>
    </>
  );
};
