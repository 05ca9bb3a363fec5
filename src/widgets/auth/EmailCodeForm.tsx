import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEmailChangeMutation, useEmailCodeMutation } from '../../features/auth/accountMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import type { EmailChangeRequest } from '../../shared/api/generated/api.schemas';
import { TextButton } from '../../shared/ui/TextButton';
import { showToast } from '../../shared/ui/toast';
import { CodeField } from './CredentialFields';
import { FormScreen } from './FormScreen';
import { ResendCodeButton } from './ResendCodeButton';

type EmailCodeFormProps = { request: EmailChangeRequest; onEditAddress: () => void };

/** The second step of an email change. */
export const EmailCodeForm = ({ request, onEditAddress }: EmailCodeFormProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeMutation = useEmailCodeMutation();
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmission(form, useEmailChangeMutation(request.newEmail), {
    errorFields: { invalid_code: 'code' },
    onSuccess: () => {
      showToast(t('auth.emailChange.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('auth.emailChange.codeTitle')}
      message={t('auth.emailChange.codeMessage', { email: request.newEmail.trim() })}
      submission={submission}
      submitButton={{ label: t('auth.emailChange.submit') }}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        onSubmitEditing={submission.submitForm}
      />
      <View>
        <ResendCodeButton sendCode={() => codeMutation.mutateAsync(request)} />
        <TextButton label={t('auth.emailChange.editAddress')} onPress={onEditAddress} />
      </View>
    </FormScreen>
  );
};
