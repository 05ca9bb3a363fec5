import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignInMutation } from '../../features/auth/authMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import { useAppSelector } from '../../features/store/hooks';
import type { ScreenProps } from '../../shared/navigation/routes';
import { TextButton } from '../../shared/ui/TextButton';
import { CurrentPasswordField, EmailField } from '../../widgets/auth/CredentialFields';
import { FormScreen } from '../../widgets/auth/FormScreen';

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>): ReactElement => {
  const { t } = useTranslation();
  const isRevoked = useAppSelector((state) => state.session.isRevoked);
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submission = useFormSubmission(form, useSignInMutation());

  return (
    <FormScreen
      title={t('auth.signInTitle')}
      message={t(isRevoked ? 'errors.unauthenticated' : 'auth.signInMessage')}
      submission={submission}
      submitButton={{ label: t('auth.signIn') }}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.submitForm}
      />
      <TextButton
        label={t('auth.passwordReset.open')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
};
