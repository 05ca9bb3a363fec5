import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntryProgress } from '../hooks/useEntryProgress';
import { RADII, SPACING } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { Notice } from './Notice';
import { subscribeToToasts, type Toast } from './toast';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;

export const ToastHost = (): ReactElement | null => {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => subscribeToToasts(setToast), []);
  useEffect(() => {
    if (!toast) {
      return;
    }
    const duration = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <ToastBanner key={toast.message} {...toast} />;
};

const ToastBanner = ({ tone, message }: Toast): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryProgress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.value,
    transform: [{ translateY: (entryProgress.value - 1) * 16 }],
  }));
  // `Notice` announces the danger tone itself.
  useAnnouncement(tone === 'danger' ? undefined : message);

  return (
    <Animated.View role="status" style={[styles.banner, { top: insets.top + 4 }, entryStyle]}>
      <Notice tone={tone} message={message} />
    </Animated.View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    banner: {
      position: 'absolute',
      left: SPACING.gutter,
      right: SPACING.gutter,
      borderRadius: RADII.control,
      boxShadow: `0 6px 24px 4px ${colors.shadow}`,
      pointerEvents: 'none',
    },
  }),
);
