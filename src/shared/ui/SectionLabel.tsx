import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export const SectionLabel = ({ children }: { children: string }): ReactElement => (
  <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingTop: 4 },
});
