import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';

type FooterProps = PropsWithChildren<{
  /** Squares the top corners, to continue the panel above it. */
  isUnderPanel?: boolean;
  /** Turn it off inside `KeyboardInset`, or where the only input is in a bottom sheet. */
  followsKeyboard?: boolean;
}>;

/** Holds a screen's primary action above the safe area and the keyboard. */
export const Footer = ({
  isUnderPanel = false,
  followsKeyboard = true,
  children,
}: FooterProps): ReactElement => {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);

  return (
    <KeyboardStickyView
      enabled={followsKeyboard}
      offset={{ opened: paddingBottom - SPACING.gutter }}
      style={[styles.footer, !isUnderPanel && styles.rounded, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    footer: { gap: SPACING.gap, padding: SPACING.gutter, backgroundColor: colors.surface },
    rounded: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  }),
);
