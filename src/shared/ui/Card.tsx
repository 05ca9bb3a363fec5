import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';

export const Card = ({ style, ...props }: ViewProps): ReactElement => {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.gap,
      padding: SPACING.card,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
  }),
);
