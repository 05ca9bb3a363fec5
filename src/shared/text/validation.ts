import { i18n } from '../i18n';

/** An entry of the generated `TEXT_LIMITS`. */
export type TextLimits = { minLength: number; maxLength: number };

/** Counts as the server does: Unicode code points of the trimmed text. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns a message for the user, or `undefined` if `text` is within `limits`. */
export function validateLength(
  text: string,
  { minLength, maxLength }: TextLimits,
): string | undefined {
  const length = countCharacters(text);
  if (length > maxLength) {
    return i18n.t('common.tooLong', { limit: maxLength });
  }
  if (length < minLength) {
    return length === 0
      ? i18n.t('common.required')
      : i18n.t('common.tooShort', { limit: minLength });
  }
  return undefined;
}
