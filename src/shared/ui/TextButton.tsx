import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../tokens/colors';
import { DISABLED_OPACITY, SIZES } from '../tokens/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorToken;
  isDisabled?: boolean;
};

export const TextButton = ({
  label,
  onPress,
  icon,
  color = 'accentText',
  isDisabled = false,
}: TextButtonProps): ReactElement => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, isDisabled && styles.disabled]}
  >
    {icon && <Icon icon={icon} color={color} size={18} />}
    <AppText variant="labelMedium" color={color} style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
