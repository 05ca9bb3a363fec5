import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../tokens/layout';

/** Shrinks a list and its `Footer` to the space above the keyboard. A direct child of `Screen`. */
export const KeyboardInset = ({ children }: PropsWithChildren): ReactElement => {
  // The keyboard covers the safe area that the footer already reserves.
  const offset = Math.min(SPACING.gutter - useSafeAreaInsets().bottom, 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
