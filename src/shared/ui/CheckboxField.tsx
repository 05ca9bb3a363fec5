import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../tokens/layout';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

type CheckboxFieldProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  errorMessage?: string;
};

export const CheckboxField = ({
  label,
  value,
  onChange,
  errorMessage,
}: CheckboxFieldProps): ReactElement => (
  <View style={styles.field}>
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <SelectionMark
        kind="checkbox"
        isSelected={value}
        color={errorMessage ? 'dangerText' : undefined}
      />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
    <FieldError message={errorMessage} />
  </View>
);

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.card },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  label: { flex: 1 },
});
