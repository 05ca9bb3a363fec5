import { i18n } from '../../shared/i18n';

/** Catches typing errors only; the server applies the full syntax. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function validateEmail(email: string): string | undefined {
  return EMAIL_PATTERN.test(email.trim()) ? undefined : i18n.t('auth.invalidEmail');
}

export function validateCurrentPassword(password: string): string | undefined {
  return password === '' ? i18n.t('auth.passwordRequired') : undefined;
}
