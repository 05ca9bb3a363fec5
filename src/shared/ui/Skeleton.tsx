import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ColorToken } from '../tokens/colors';
import { RADII, SPACING } from '../tokens/layout';
import { useColors } from '../tokens/useColors';

const PULSE_DURATION_MS = 700;

/** Pulses a placeholder layout, repeated `count` times, and labels it as loading. */
export const Skeleton = ({
  count = 1,
  children,
}: PropsWithChildren<{ count?: number }>): ReactElement => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.stack}>
          {children}
        </View>
      ))}
    </Animated.View>
  );
};

type SkeletonBlockProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  color?: ColorToken;
};

export const SkeletonBlock = ({
  width = '100%',
  height = 14,
  radius = RADII.control,
  color = 'track',
}: SkeletonBlockProps): ReactElement => {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors[color] }} />;
};

/** The placeholder of a badge beside a title and a subtitle. */
export const SkeletonRow = (): ReactElement => (
  <View style={styles.row}>
    <SkeletonBlock width={48} height={48} radius={16} />
    <View style={styles.rowText}>
      <SkeletonBlock width="75%" />
      <SkeletonBlock width="45%" height={10} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  rowText: { flex: 1, gap: 10 },
});
