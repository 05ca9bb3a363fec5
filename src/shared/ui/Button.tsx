import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { type ColorToken, GRADIENTS } from '../tokens/colors';
import { DISABLED_OPACITY, DURATIONS_MS, RADII, SIZES } from '../tokens/layout';
import { useColors } from '../tokens/useColors';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

const PRESSED_SCALE = 0.97;

const VARIANT_COLORS = {
  primary: { background: 'accentSolid', text: 'onBrand' },
  solid: { background: 'accentSolid', text: 'onBrand' },
  secondary: { background: 'track', text: 'textPrimary' },
  tinted: { background: 'accentBackground', text: 'accentText' },
  danger: { background: 'dangerSolid', text: 'onBrand' },
  dangerTinted: { background: 'dangerBackground', text: 'dangerText' },
} satisfies Record<string, { background: ColorToken; text: ColorToken }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement => {
  const colors = useColors();
  const { background, text } = VARIANT_COLORS[variant];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const animateScale = (value: number): void => {
    scale.set(withTiming(value, { duration: DURATIONS_MS.press }));
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
    >
      <Animated.View
        needsOffscreenAlphaCompositing={isDisabled}
        style={[
          styles.button,
          { backgroundColor: colors[background] },
          isDisabled && styles.disabled,
          scaleStyle,
        ]}
      >
        {variant === 'primary' && <Gradient colors={GRADIENTS.button} direction="horizontal" />}
        {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
        {icon && !isLoading && <Icon icon={icon} color={text} size={20} strokeWidth={1.75} />}
        <AppText variant="button" color={text} align="center" style={styles.label}>
          {label}
        </AppText>
      </Animated.View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
