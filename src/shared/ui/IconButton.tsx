import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../tokens/colors';
import { DISABLED_OPACITY, RADII, SIZES } from '../tokens/layout';
import { useColors } from '../tokens/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  background?: ColorToken;
  isDisabled?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  fill,
  background,
  isDisabled = false,
}: IconButtonProps): ReactElement => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} fill={fill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
