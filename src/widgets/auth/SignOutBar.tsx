import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/tokens/layout';
import { SignOutControl } from './SignOutControl';

/** The top bar of a screen that has no previous screen: `children`, then Sign out. */
export const SignOutBar = ({ children }: PropsWithChildren): ReactElement => (
  <View style={styles.bar}>
    <View style={styles.leading}>{children}</View>
    <SignOutControl appearance="link" />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    paddingRight: SPACING.gutter,
    paddingVertical: 3,
  },
  leading: { flex: 1 },
});
