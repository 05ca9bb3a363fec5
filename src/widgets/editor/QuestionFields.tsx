import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftLimits, QuestionDraft } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { ClinicalTextField } from './ClinicalTextField';
import { OptionFields } from './OptionFields';
import { PointsField } from './PointsField';

type QuestionFieldsProps = {
  question: QuestionDraft;
  index: number;
  limits: DraftLimits;
  onChange: (changes: Partial<QuestionDraft>) => void;
};

export const QuestionFields = ({
  question,
  index,
  limits,
  onChange,
}: QuestionFieldsProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <ClinicalTextField
        label={t('editor.question.stem', { number: index + 1 })}
        limits={TEXT_LIMITS.QuestionStem}
        minLineCount={3}
        value={question.stem}
        onChangeText={(stem) => onChange({ stem })}
      />
      <SegmentedTabs
        segments={[
          { value: 'single', label: t('editor.question.single') },
          { value: 'multiple', label: t('editor.question.multiple') },
        ]}
        value={question.multiple ? 'multiple' : 'single'}
        onChange={(type) => onChange({ multiple: type === 'multiple' })}
      />
      <OptionFields
        question={question}
        maxOptionCount={limits.maxOptionCount}
        onChange={(options) => onChange({ options })}
      />
      <ClinicalTextField
        label={t('editor.question.explanation')}
        placeholder={t('editor.question.explanationPlaceholder')}
        limits={TEXT_LIMITS.QuestionExplanation}
        minLineCount={3}
        value={question.explanation}
        onChangeText={(explanation) => onChange({ explanation })}
      />
      <PointsField
        points={question.points}
        maxPoints={limits.maxPoints}
        onChange={(points) => onChange({ points })}
      />
    </>
  );
};
