import { useState } from 'react';

import type { ThemeDetails } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { i18n } from '../../shared/i18n';
import { validateLength } from '../../shared/text/validation';
import { useDraft } from '../drafts/useDraft';

/** `weekStart` is undefined until a week is chosen. */
type ThemeDetailsValues = Omit<ThemeDetails, 'weekStart'> & { weekStart?: string };

export type ThemeDetailsFormState = {
  values: ThemeDetailsValues;
  errors: { title?: string; weekStart?: string };
  changeValues: (changes: Partial<ThemeDetails>) => void;
  /** Returns the details if they are valid; otherwise reveals `errors`. */
  validateValues: () => ThemeDetails | undefined;
  clearDraft: () => void;
};

/** The fields that the trainer has changed survive navigation and a restart. */
export function useThemeDetailsForm(
  draftKey: string,
  initialValues: ThemeDetailsValues,
): ThemeDetailsFormState {
  const [json, setJson] = useDraft(`editor.details.${draftKey}`);
  const [isValidated, setIsValidated] = useState(false);
  const changedValues: Partial<ThemeDetails> = json === '' ? {} : JSON.parse(json);
  const { title, category, weekStart } = { ...initialValues, ...changedValues };
  const errors = {
    title: validateLength(title, TEXT_LIMITS.ThemeTitle),
    weekStart: weekStart === undefined ? i18n.t('editor.details.weekRequired') : undefined,
  };

  return {
    values: { title, category, weekStart },
    errors: isValidated ? errors : {},
    changeValues: (changes) => setJson(JSON.stringify({ ...changedValues, ...changes })),
    validateValues: () => {
      setIsValidated(true);
      return errors.title || weekStart === undefined ? undefined : { title, category, weekStart };
    },
    clearDraft: () => {
      setIsValidated(false);
      setJson('');
    },
  };
}
