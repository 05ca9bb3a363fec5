import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '../../shared/tokens/layout';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const ZOOM_TIMING = { duration: DURATIONS_MS.transition };

export type ViewportSize = { width: number; height: number };

type Zoom = {
  /** Pinch, drag and double tap. */
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  multiplyScale: (factor: number) => void;
};

/** Limits an offset so that content of `length`, magnified by `scale`, still fills the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / (2 * scale);
  return clamp(offset, -maxOffset, maxOffset);
}

export function useZoom({ width, height }: ViewportSize): Zoom {
  const scale = useSharedValue(1);
  // Offsets are in unscaled points, so zooming keeps the point at the viewport's centre in position.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX / scale.get(), width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY / scale.get(), height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, ZOOM_TIMING));
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomStyle,
    multiplyScale: (factor) =>
      scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE), ZOOM_TIMING)),
  };
}
