import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  validateCode,
  validateCurrentPassword,
  validateEmail,
} from '../../features/auth/validation';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { validateLength } from '../../shared/text/validation';
import { FormTextField } from '../../shared/ui/FormTextField';

type CredentialFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Called by the keyboard's return key. */
  onSubmitEditing: () => void;
};

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  submitBehavior: 'submit',
} as const;

export const EmailField = <Values extends FieldValues>(
  props: CredentialFieldProps<Values> & { validate?: typeof validateEmail; returnKeyType?: 'go' },
): ReactElement => (
  <FormTextField
    {...VERBATIM_INPUT}
    icon={Mail}
    validate={validateEmail}
    autoComplete="email"
    textContentType="username"
    keyboardType="email-address"
    returnKeyType="next"
    {...props}
  />
);

export const CurrentPasswordField = <Values extends FieldValues>(
  props: CredentialFieldProps<Values> & { returnKeyType?: 'next' },
): ReactElement => (
  <FormTextField
    {...VERBATIM_INPUT}
    secureTextEntry
    icon={LockKeyhole}
    validate={validateCurrentPassword}
    autoComplete="current-password"
    textContentType="password"
    returnKeyType="go"
    {...props}
  />
);

export const NewPasswordField = <Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement => {
  const { t } = useTranslation();
  const limits = TEXT_LIMITS.NewPassword;
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      secureTextEntry
      icon={LockKeyhole}
      hint={t('auth.passwordHint', limits)}
      validate={(password) => validateLength(password, limits)}
      autoComplete="new-password"
      textContentType="newPassword"
      passwordRules={`minlength: ${limits.minLength};`}
      returnKeyType="go"
      {...props}
    />
  );
};

export const CodeField = <Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement => {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      icon={KeyRound}
      hint={t('auth.code.hint')}
      validate={validateCode}
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      keyboardType="number-pad"
      returnKeyType="next"
      {...props}
    />
  );
};
