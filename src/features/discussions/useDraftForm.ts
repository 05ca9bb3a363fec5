import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import type { PostDraft } from './postDrafts';

/** A form that starts from `draft` and saves every change to it. */
export function useDraftForm<Values extends FieldValues>({
  content,
  saveContent,
}: PostDraft<Values>): UseFormReturn<Values> {
  const form = useForm<Values>({ defaultValues: content as DefaultValues<Values> });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') {
            saveContent(values);
          }
        },
      }),
    [subscribe, saveContent],
  );
  return form;
}
