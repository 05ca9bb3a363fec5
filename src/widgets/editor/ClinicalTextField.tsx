import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useUntrimmedText } from '../../features/editor/useUntrimmedText';
import { type TextLimits, validateLength } from '../../shared/text/validation';
import { SIZES } from '../../shared/tokens/layout';
import { TEXT_STYLES } from '../../shared/tokens/typography';
import { TextField, type TextFieldProps } from '../../shared/ui/TextField';

type ClinicalTextFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  limits?: TextLimits;
  /** The field starts at this many lines and grows with its text. */
  minLineCount?: number;
};

const VERTICAL_PADDING = SIZES.touchTarget - TEXT_STYLES.body.lineHeight;

/** Makes the return key move to the next field. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: (): void => KeyboardController.setFocusTo('next'),
} as const;

/** A field without autocorrection or automatic capitals, which would alter drug names and units. */
export const ClinicalTextField = ({
  value,
  onChangeText,
  limits,
  minLineCount = 1,
  errorMessage,
  ...fieldProps
}: ClinicalTextFieldProps): ReactElement => {
  const [text, changeText] = useUntrimmedText(value, onChangeText);
  const lengthError = limits && validateLength(text, { ...limits, minLength: 0 });

  return (
    <TextField
      multiline
      scrollEnabled={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      {...fieldProps}
      value={text}
      onChangeText={changeText}
      errorMessage={lengthError ?? errorMessage}
      characterLimit={lengthError ? limits?.maxLength : undefined}
      style={{ minHeight: minLineCount * TEXT_STYLES.body.lineHeight + VERTICAL_PADDING }}
    />
  );
};
