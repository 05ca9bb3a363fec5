import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '../tokens/layout';

/** Animates from 0 to 1 on mount. With Reduce Motion, Reanimated jumps to 1. */
export function useEntryProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATIONS_MS.transition, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return progress;
}
