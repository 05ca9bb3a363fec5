import type { ReactElement, Ref } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { type Refetch, useRefreshControl } from './useRefreshControl';

/** Space kept between the caret and the keyboard, for the `Footer` and a field error. */
const KEYBOARD_OFFSET = 120;

type ScrollContentProps = ScrollViewProps & {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Draws the content on a surface with rounded top corners, as forms and articles are. */
  isPanel?: boolean;
  /** Enables pull to refresh. */
  refetch?: Refetch;
};

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export const ScrollContent = ({
  isPanel = false,
  refetch,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(refetch);

  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={[styles.scrollView, isPanel && styles.panel]}
      contentContainerStyle={[
        styles.content,
        isPanel && styles.panelContent,
        { paddingBottom: insets.bottom + SPACING.gap },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    scrollView: { flex: 1 },
    panel: {
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
    panelContent: { paddingTop: 24 },
  }),
);
