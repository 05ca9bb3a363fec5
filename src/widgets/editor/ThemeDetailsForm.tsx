import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThemeDetailsFormState } from '../../features/editor/useThemeDetailsForm';
import {
  type EditorTheme,
  ThemeCategory,
  type ThemeDetails,
} from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { formatDate } from '../../shared/text/dates';
import { Button } from '../../shared/ui/Button';
import { ChoiceField } from '../../shared/ui/ChoiceField';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { Footer } from '../../shared/ui/Footer';
import { Notice } from '../../shared/ui/Notice';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { ClinicalTextField } from './ClinicalTextField';
import { WeekPicker } from './WeekPicker';

type ThemeDetailsFormProps = {
  /** Undefined for a new theme. */
  theme?: EditorTheme;
  form: ThemeDetailsFormState;
  submitLabel: string;
  isPending: boolean;
  error: Error | null;
  onSubmit: (details: ThemeDetails) => void;
};

export const ThemeDetailsForm = ({
  theme,
  form: { values, errors, changeValues, validateValues },
  submitLabel,
  isPending,
  error,
  onSubmit,
}: ThemeDetailsFormProps): ReactElement => {
  const { t } = useTranslation();
  const submitForm = (): void => {
    const details = validateValues();
    if (details) {
      onSubmit(details);
    }
  };

  return (
    <>
      <ScrollContent isPanel>
        <ClinicalTextField
          label={t('editor.details.title')}
          placeholder={t('editor.details.titlePlaceholder')}
          limits={TEXT_LIMITS.ThemeTitle}
          multiline={false}
          returnKeyType="done"
          value={values.title}
          onChangeText={(title) => changeValues({ title })}
          errorMessage={errors.title}
        />
        <ChoiceField
          label={t('editor.details.category')}
          choices={Object.values(ThemeCategory).map((value) => ({
            value,
            label: t(`common.category.${value}`),
          }))}
          value={values.category}
          onChange={(category) => changeValues({ category })}
        />
        {theme?.isReleased ? (
          <Notice message={t('editor.details.released', { date: formatDate(theme.weekStart) })} />
        ) : (
          <WeekPicker
            themeId={theme?.id}
            value={values.weekStart}
            onChange={(weekStart) => changeValues({ weekStart })}
            errorMessage={errors.weekStart}
          />
        )}
      </ScrollContent>
      <Footer isUnderPanel>
        <ErrorNotice error={error} />
        <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
      </Footer>
    </>
  );
};
