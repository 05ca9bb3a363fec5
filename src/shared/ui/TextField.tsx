import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {
  type ElementType,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters } from '../text/validation';
import { RADII, SIZES, SPACING } from '../tokens/layout';
import { TEXT_STYLES } from '../tokens/typography';
import { createStyleHook, useColors } from '../tokens/useColors';
import { AppText } from './AppText';
import { IsInBottomSheetContext } from './BottomSheet';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, for a field that has a placeholder. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
};

export const TextField = ({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  errorMessage,
  characterLimit,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A bottom sheet follows the keyboard only for its own input component.
  const Input: ElementType = use(IsInBottomSheetContext) ? BottomSheetTextInput : TextInput;
  const characterCount = countCharacters(inputProps.value ?? '');

  const focusHandlers: TextInputProps = {
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(errorMessage) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon icon={icon} color="iconMuted" />}
        <Input
          {...inputProps}
          {...focusHandlers}
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {Boolean(errorMessage || hint || characterLimit) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldError message={errorMessage} />
            {!errorMessage && (
              <AppText variant="caption" color="textSecondary">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit !== undefined && (
            <AppText
              variant="caption"
              color={characterCount > characterLimit ? 'dangerText' : 'textSecondary'}
            >
              {t('common.characterCount', { length: characterCount, limit: characterLimit })}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    label: { paddingHorizontal: SPACING.card },
    frame: {
      minHeight: SIZES.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 14,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    focusedFrame: { borderColor: colors.accent },
    invalidFrame: { borderColor: colors.dangerText },
    // No lineHeight: on iOS it shifts the text of a single-line input downwards.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZES.touchTarget,
      paddingVertical: 11,
      paddingLeft: 0,
      paddingRight: 14,
      fontFamily: TEXT_STYLES.body.fontFamily,
      fontSize: TEXT_STYLES.body.fontSize,
      color: colors.textPrimary,
    },
    multilineInput: {
      minHeight: 124,
      lineHeight: TEXT_STYLES.body.lineHeight,
      textAlignVertical: 'top',
    },
    footer: { flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.card },
    message: { flex: 1 },
  }),
);
