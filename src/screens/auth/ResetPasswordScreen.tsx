import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePasswordResetMutation, useResetCodeMutation } from '../../features/auth/authMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import type { ScreenProps } from '../../shared/navigation/routes';
import { CodeField, NewPasswordField } from '../../widgets/auth/CredentialFields';
import { FormScreen } from '../../widgets/auth/FormScreen';
import { ResendCodeButton } from '../../widgets/auth/ResendCodeButton';

export const ResetPasswordScreen = ({ route }: ScreenProps<'ResetPassword'>): ReactElement => {
  const { t } = useTranslation();
  const { email } = route.params;
  const codeMutation = useResetCodeMutation();
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const submission = useFormSubmission(form, usePasswordResetMutation(email), {
    errorFields: { invalid_code: 'code' },
  });

  return (
    <FormScreen
      title={t('auth.passwordReset.codeTitle')}
      message={t('auth.passwordReset.codeMessage', { email })}
      submission={submission}
      submitButton={{ label: t('auth.passwordReset.submit') }}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
      <ResendCodeButton sendCode={() => codeMutation.mutateAsync({ email })} />
    </FormScreen>
  );
};
