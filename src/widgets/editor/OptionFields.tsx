import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createOption, markOption } from '../../features/editor/quizEditing';
import type { OptionDraft, QuestionDraft } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { SIZES, SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { TextButton } from '../../shared/ui/TextButton';
import { Touchable } from '../../shared/ui/Touchable';
import { ClinicalTextField, NEXT_FIELD_PROPS } from './ClinicalTextField';
import { CorrectMark } from './CorrectMark';
import { RemoveButton } from './RemoveButton';

type OptionFieldsProps = {
  question: QuestionDraft;
  maxOptionCount: number;
  onChange: (options: OptionDraft[]) => void;
};

export const OptionFields = ({
  question,
  maxOptionCount,
  onChange,
}: OptionFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const [addedOptionKey, setAddedOptionKey] = useState<string>();
  const { options, multiple } = question;
  const markKind = multiple ? 'checkbox' : 'radio';

  const addOption = (): void => {
    const option = createOption();
    setAddedOptionKey(option.optionKey);
    onChange([...options, option]);
  };

  const renderOption = (option: OptionDraft, index: number): ReactElement => {
    const letter = String.fromCharCode('A'.charCodeAt(0) + index);
    const label = t('editor.question.option', { letter });
    return (
      <View key={option.optionKey} style={styles.row}>
        <Touchable
          role={markKind}
          aria-checked={option.correct}
          aria-label={t('editor.question.markCorrect', { letter })}
          onPress={() => onChange(markOption(question, option.optionKey))}
          style={styles.mark}
        >
          <CorrectMark kind={markKind} isCorrect={option.correct} />
        </Touchable>
        <View style={styles.field}>
          <ClinicalTextField
            {...NEXT_FIELD_PROPS}
            isLabelHidden
            label={label}
            placeholder={label}
            limits={TEXT_LIMITS.OptionText}
            autoFocus={option.optionKey === addedOptionKey}
            value={option.text}
            onChangeText={(text) =>
              onChange(options.map((other) => (other === option ? { ...option, text } : other)))
            }
            trailing={
              <RemoveButton
                label={t('editor.question.deleteOption', { letter })}
                isBlank={option.text === ''}
                onRemove={() => onChange(options.filter((other) => other !== option))}
              />
            }
          />
        </View>
      </View>
    );
  };

  return (
    <View style={styles.list}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {t(multiple ? 'editor.question.optionsMultiple' : 'editor.question.optionsSingle')}
      </AppText>
      {options.map(renderOption)}
      <TextButton
        icon={Plus}
        label={t('editor.question.addOption')}
        isDisabled={options.length >= maxOptionCount}
        onPress={addOption}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 8 },
  label: { paddingHorizontal: SPACING.card },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  mark: {
    width: SIZES.touchTarget,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  field: { flex: 1 },
});
