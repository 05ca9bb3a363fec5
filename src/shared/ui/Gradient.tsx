import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  horizontal: { x2: 1, y2: 0 },
  vertical: { x2: 0, y2: 1 },
  diagonal: { x2: 1, y2: 1 },
};

type GradientProps = {
  colors: readonly string[];
  direction: keyof typeof END_POINTS;
};

/** Fills its parent, which clips it with `overflow: 'hidden'` if it has rounded corners. */
export const Gradient = memo(({ colors, direction }: GradientProps): ReactElement => {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} {...END_POINTS[direction]}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
