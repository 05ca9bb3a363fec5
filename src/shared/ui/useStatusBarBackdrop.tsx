import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRADIENTS } from '../tokens/colors';
import { Gradient } from './Gradient';

type StatusBarBackdrop = {
  /** Render it after the scroll view. */
  backdrop: ReactNode;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
};

/** Keeps the light status bar legible once a screen's hero has scrolled under it. */
export function useStatusBarBackdrop(): StatusBarBackdrop {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    backdrop: isScrolled && (
      <View style={[styles.backdrop, { height: insets.top }]}>
        <Gradient colors={GRADIENTS.header} direction="horizontal" />
      </View>
    ),
    scrollProps: {
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 8),
      scrollEventThrottle: 16,
    },
  };
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
