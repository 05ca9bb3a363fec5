import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePasswordChangeMutation } from '../../features/auth/accountMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import type { ScreenProps } from '../../shared/navigation/routes';
import { showToast } from '../../shared/ui/toast';
import { CurrentPasswordField, NewPasswordField } from '../../widgets/auth/CredentialFields';
import { FormScreen } from '../../widgets/auth/FormScreen';

export const ChangePasswordScreen = ({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const submission = useFormSubmission(form, usePasswordChangeMutation(), {
    errorFields: { incorrect_password: 'currentPassword' },
    onSuccess: () => {
      showToast(t('auth.passwordChange.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('auth.passwordChange.title')}
      message={t('auth.passwordChange.message')}
      submission={submission}
      submitButton={{ label: t('auth.passwordChange.submit') }}
    >
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.passwordChange.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
};
