import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { useEmailCodeMutation } from '../../features/auth/accountMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import { validateNewEmail } from '../../features/auth/validation';
import { CurrentPasswordField, EmailField } from '../../widgets/auth/CredentialFields';
import { EmailCodeForm } from '../../widgets/auth/EmailCodeForm';
import { FormScreen } from '../../widgets/auth/FormScreen';

/** Both steps share a route: resending needs the password, which must stay out of route params. */
export const ChangeEmailScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { email } = useAccount();
  const codeMutation = useEmailCodeMutation();
  const form = useForm({ defaultValues: { newEmail: '', password: '' } });
  const submission = useFormSubmission(form, codeMutation, {
    errorFields: { email_taken: 'newEmail', incorrect_password: 'password' },
  });

  if (codeMutation.isSuccess) {
    return <EmailCodeForm request={codeMutation.variables} onEditAddress={codeMutation.reset} />;
  }
  return (
    <FormScreen
      title={t('auth.emailChange.title')}
      message={t('auth.emailChange.message', { email })}
      submission={submission}
      submitButton={{ label: t('auth.code.send') }}
    >
      <EmailField
        control={form.control}
        name="newEmail"
        label={t('auth.emailChange.newEmail')}
        validate={(newEmail) => validateNewEmail(newEmail, email)}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
};
