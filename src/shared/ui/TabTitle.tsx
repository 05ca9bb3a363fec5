import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../tokens/layout';
import { AppText } from './AppText';

/** The top bar of a tab's root screen. */
export const TabTitle = ({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement => (
  <View style={styles.bar}>
    <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
      {title}
    </AppText>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    paddingRight: 6,
  },
  title: { flex: 1 },
});
