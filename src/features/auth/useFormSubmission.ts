import type { UseMutationResult } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ApiError, type ApiErrorCode } from '../../shared/api/ApiError';
import { describeError } from '../../shared/api/describeError';

export type FormSubmission = {
  /** Validates the form, then sends its values. */
  submitForm: () => void;
  isPending: boolean;
  /** A failure that belongs to no field. */
  error: Error | null;
};

type FormSubmissionOptions<Values extends FieldValues> = {
  /** The field under which each error code is shown. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<Values>>>;
  onSuccess?: (values: Values) => void;
};

/** Connects a form to the mutation that takes its values. */
export function useFormSubmission<Values extends FieldValues, Data>(
  form: UseFormReturn<Values>,
  mutation: UseMutationResult<Data, Error, Values>,
  { errorFields, onSuccess }: FormSubmissionOptions<Values> = {},
): FormSubmission {
  const findErrorField = (error: Error | null): FieldPath<Values> | undefined =>
    error instanceof ApiError ? errorFields?.[error.code] : undefined;

  const showFieldError = (error: Error): void => {
    const field = findErrorField(error);
    if (field) {
      form.setError(field, { message: describeError(error) }, { shouldFocus: true });
    }
  };

  const validateAndSend = form.handleSubmit((values) => {
    // The keyboard's return key stays enabled while the button shows progress.
    if (!mutation.isPending) {
      mutation.mutate(values, { onSuccess: () => onSuccess?.(values), onError: showFieldError });
    }
  });

  return {
    submitForm: () => {
      // The keyboard can cover an error under a checkbox or a choice.
      Keyboard.dismiss();
      validateAndSend();
    },
    isPending: mutation.isPending,
    error: findErrorField(mutation.error) ? null : mutation.error,
  };
}
