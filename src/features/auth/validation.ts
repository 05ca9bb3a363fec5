import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { i18n } from '../../shared/i18n';
import { validateLength } from '../../shared/text/validation';

/** Catches typing errors only; the server applies the full syntax. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const CODE_DIGIT_COUNT = TEXT_LIMITS.EmailCode.maxLength;
const CODE_PATTERN = new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`);

/** The spelling in which the server stores an address. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function validateEmail(email: string): string | undefined {
  return EMAIL_PATTERN.test(email.trim())
    ? validateLength(email, TEXT_LIMITS.EmailAddress)
    : i18n.t('auth.invalidEmail');
}

export function validateNewEmail(email: string, currentEmail: string): string | undefined {
  return normalizeEmail(email) === currentEmail
    ? i18n.t('auth.emailChange.unchanged')
    : validateEmail(email);
}

export function validateCurrentPassword(password: string): string | undefined {
  return password === '' ? i18n.t('auth.passwordRequired') : undefined;
}

export function validateCode(code: string): string | undefined {
  return CODE_PATTERN.test(code.trim())
    ? undefined
    : i18n.t('auth.code.malformed', { digitCount: CODE_DIGIT_COUNT });
}
