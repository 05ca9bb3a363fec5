import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useEntryProgress } from '../hooks/useEntryProgress';
import type { ColorToken } from '../tokens/colors';
import { useColors } from '../tokens/useColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = PropsWithChildren<{
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorToken;
  trackColor?: ColorToken;
}>;

/** `children` are centred in the ring and state its value in text. */
export const ProgressRing = ({
  fraction,
  size,
  strokeWidth,
  color = 'accent',
  trackColor = 'surfaceMuted',
  children,
}: ProgressRingProps): ReactElement => {
  const colors = useColors();
  const entryProgress = useEntryProgress();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction * entryProgress.value),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
  content: { alignItems: 'center', justifyContent: 'center' },
});
