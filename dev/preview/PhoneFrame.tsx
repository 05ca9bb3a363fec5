import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const DEVICE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_HEIGHT = 800;

const NOTCHED_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };

/** Renders `children` in a phone-sized viewport, and replaces `SafeAreaProvider` in the preview. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  if (width > MAX_PHONE_WIDTH) {
    // An iframe has its own viewport, so Dimensions and Modal also use the device's size.
    return (
      <div className="device-backdrop">
        <iframe
          className="device-frame"
          title="Posolo"
          src={window.location.href}
          {...DEVICE_SIZE}
        />
      </div>
    );
  }

  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
