import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../tokens/colors';
import { RADII } from '../tokens/layout';
import { useColors } from '../tokens/useColors';
import { Icon } from './Icon';

type SelectionMarkProps = {
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
  color?: ColorToken;
  /** Replaces the check or the dot of a selected mark. */
  icon?: LucideIcon;
};

/** The graphic of a radio button or checkbox. The enclosing control has the role and the state. */
export const SelectionMark = ({
  kind,
  isSelected,
  color = isSelected ? 'accentText' : 'iconMuted',
  icon = kind === 'checkbox' ? Check : undefined,
}: SelectionMarkProps): ReactElement => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.mark,
        styles[kind],
        { borderColor: colors[color] },
        isSelected && { backgroundColor: colors[color] },
      ]}
    >
      {isSelected && icon && <Icon icon={icon} color="surface" size={16} strokeWidth={3} />}
      {isSelected && !icon && <View style={[styles.dot, { backgroundColor: colors.surface }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  radio: { borderRadius: RADII.full },
  checkbox: { borderRadius: 8 },
  dot: { width: 10, height: 10, borderRadius: RADII.full },
});
