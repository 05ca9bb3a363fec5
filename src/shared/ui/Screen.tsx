import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, useSchemeName } from '../tokens/useColors';

type ScreenProps = PropsWithChildren<{
  /** The content starts with a gradient that extends under the status bar and applies the inset. */
  hasHero?: boolean;
}>;

/** The root of every route. */
export const Screen = ({ hasHero = false, children }: ScreenProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasDarkTop = useSchemeName() === 'dark' || hasHero;

  return (
    <View style={[styles.screen, !hasHero && { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle={hasDarkTop ? 'light-content' : 'dark-content'} />}
      {children}
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  }),
);
