import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ChoiceFieldProps<Value> = {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  errorMessage?: string;
};

/** A single choice among a few short labels. */
export const ChoiceField = <Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  errorMessage,
}: ChoiceFieldProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" style={styles.inset}>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[styles.choice, isSelected && styles.selectedChoice]}
            >
              {isSelected && <Icon icon={Check} color="accentText" size={18} strokeWidth={2} />}
              <AppText
                variant="labelMedium"
                color={isSelected ? 'accentText' : 'textPrimary'}
                style={styles.choiceLabel}
              >
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.inset}>
        <FieldError message={errorMessage} />
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    inset: { paddingHorizontal: SPACING.card },
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    choice: {
      maxWidth: '100%',
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    selectedChoice: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
    choiceLabel: { flexShrink: 1 },
  }),
);
