import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Returns the message to show under the field, or `undefined` for a valid value. */
  validate?: (value: string) => string | undefined;
};

/** A `TextField` bound to react-hook-form. */
export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement => {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
};
