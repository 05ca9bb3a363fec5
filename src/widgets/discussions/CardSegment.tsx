import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { Divider } from '../../shared/ui/Divider';

type CardSegmentProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a virtualised list whose rows together look like one card. */
export const CardSegment = ({ isFirst, isLast, children }: CardSegmentProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={20} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    segment: { backgroundColor: colors.surface },
    first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
    content: { padding: SPACING.card },
  }),
);
