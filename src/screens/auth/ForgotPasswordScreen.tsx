import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useResetCodeMutation } from '../../features/auth/authMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmailField } from '../../widgets/auth/CredentialFields';
import { FormScreen } from '../../widgets/auth/FormScreen';

export const ForgotPasswordScreen = ({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const submission = useFormSubmission(form, useResetCodeMutation(), {
    onSuccess: ({ email }) => navigation.navigate('ResetPassword', { email: email.trim() }),
  });

  return (
    <FormScreen
      title={t('auth.passwordReset.title')}
      message={t('auth.passwordReset.message')}
      submission={submission}
      submitButton={{ label: t('auth.code.send') }}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
};
