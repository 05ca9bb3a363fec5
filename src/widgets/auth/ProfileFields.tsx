import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Profession } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { validateLength } from '../../shared/text/validation';
import { ChoiceField } from '../../shared/ui/ChoiceField';
import { FormTextField } from '../../shared/ui/FormTextField';

type ProfileFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export const DisplayNameField = <Values extends FieldValues>(
  props: ProfileFieldProps<Values>,
): ReactElement => {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.displayName')}
      icon={CircleUser}
      validate={(displayName) => validateLength(displayName, TEXT_LIMITS.DisplayName)}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
      textContentType="name"
      returnKeyType="done"
    />
  );
};

export const ProfessionField = <Values extends FieldValues>(
  props: ProfileFieldProps<Values>,
): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    ...props,
    rules: { required: t('auth.professionRequired') },
  });
  return (
    <ChoiceField
      label={t('auth.profession')}
      choices={Object.values(Profession).map((value) => ({
        value,
        label: t(`common.profession.${value}`),
      }))}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
};
