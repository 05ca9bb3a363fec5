import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { ListRow } from './ListRow';

const THUMB_OFFSET = 20;

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
};

export const SwitchRow = ({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: DURATIONS_MS.press }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: RADII.full, backgroundColor: colors.iconMuted },
    activeTrack: { backgroundColor: colors.accent },
    thumb: { width: 22, height: 22, borderRadius: RADII.full, backgroundColor: colors.onBrand },
  }),
);
