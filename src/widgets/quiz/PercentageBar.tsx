import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntryProgress } from '../../shared/hooks/useEntryProgress';
import type { ColorToken } from '../../shared/tokens/colors';
import { RADII } from '../../shared/tokens/layout';
import { useColors } from '../../shared/tokens/useColors';

type PercentageBarProps = { percentage: number; color: ColorToken; height: number };

/** Decorative: the text beside it states the percentage. */
export const PercentageBar = ({ percentage, color, height }: PercentageBarProps): ReactElement => {
  const backgroundColor = useColors()[color];
  const entryProgress = useEntryProgress();
  const widthStyle = useAnimatedStyle(() => ({ width: `${percentage * entryProgress.value}%` }));

  return (
    <View aria-hidden style={{ height }}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: RADII.full, opacity: 0.16 },
  fill: { flex: 1, borderRadius: RADII.full },
});
