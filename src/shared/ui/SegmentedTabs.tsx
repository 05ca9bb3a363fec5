import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SIZES } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedTabsProps<Value> = {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedTabs = <Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement => {
  const styles = useStyles();
  const widthPercent = 100 / segments.length;
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const leftPercent = useDerivedValue(() =>
    withTiming(selectedIndex * widthPercent, { duration: DURATIONS_MS.transition }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({ left: `${leftPercent.value}%` }));

  return (
    <View style={styles.track}>
      <View role="tablist" style={styles.segments}>
        <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, indicatorStyle]} />
        {segments.map((segment) => (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={segment.value === value}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <AppText
              variant="labelMedium"
              color={segment.value === value ? 'accentText' : 'textSecondary'}
              align="center"
            >
              {segment.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    track: { padding: 2, borderRadius: RADII.control, backgroundColor: colors.track },
    segments: { flexDirection: 'row' },
    indicator: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: RADII.control - 2,
      backgroundColor: colors.surface,
    },
    segment: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', padding: 4 },
  }),
);
