import Lock from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignInMutation } from '../../features/auth/authMutations';
import { validateCurrentPassword, validateEmail } from '../../features/auth/validation';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { Footer } from '../../shared/ui/Footer';
import { FormTextField } from '../../shared/ui/FormTextField';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';

export const SignInScreen = (): ReactElement => {
  const { t } = useTranslation();
  const signInMutation = useSignInMutation();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((values) => signInMutation.mutate(values));

  return (
    <Screen>
      <NavigationBar />
      <ScrollContent isPanel>
        <AppText role="heading" variant="title" align="center">
          {t('auth.signInTitle')}
        </AppText>
        <FormTextField
          control={control}
          name="email"
          validate={validateEmail}
          label={t('auth.email')}
          icon={Mail}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          textContentType="username"
          keyboardType="email-address"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          validate={validateCurrentPassword}
          label={t('auth.password')}
          icon={Lock}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          textContentType="password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <ErrorNotice error={signInMutation.error} />
      </ScrollContent>
      <Footer isUnderPanel>
        <Button
          label={t('auth.signIn')}
          isLoading={signInMutation.isPending}
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
};
