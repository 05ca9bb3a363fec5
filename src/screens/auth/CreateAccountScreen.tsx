import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRegistrationMutation } from '../../features/auth/authMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import { openLink } from '../../shared/navigation/openLink';
import { useAppConfig } from '../../shared/services/environment';
import { SPACING } from '../../shared/tokens/layout';
import { CheckboxField } from '../../shared/ui/CheckboxField';
import { TextButton } from '../../shared/ui/TextButton';
import { EmailField, NewPasswordField } from '../../widgets/auth/CredentialFields';
import { FormScreen } from '../../widgets/auth/FormScreen';

export const CreateAccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useAppConfig();
  const form = useForm({ defaultValues: { email: '', password: '', hasAcceptedTerms: false } });
  const submission = useFormSubmission(form, useRegistrationMutation(), {
    errorFields: { email_taken: 'email' },
  });
  const terms = useController({
    control: form.control,
    name: 'hasAcceptedTerms',
    rules: { required: t('auth.registration.termsRequired') },
  });

  return (
    <FormScreen
      title={t('auth.registration.title')}
      message={t('auth.registration.message')}
      submission={submission}
      submitButton={{ label: t('auth.registration.submit') }}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.submitForm}
      />
      <View>
        <CheckboxField
          label={t('auth.registration.acceptTerms')}
          value={terms.field.value}
          onChange={terms.field.onChange}
          errorMessage={terms.fieldState.error?.message}
        />
        <View style={styles.links}>
          <TextButton label={t('auth.terms')} onPress={() => openLink(termsUrl)} />
          <TextButton label={t('auth.privacy')} onPress={() => openLink(privacyUrl)} />
        </View>
      </View>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  // The padding aligns the links with the checkbox's label.
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, paddingLeft: 48 },
});
