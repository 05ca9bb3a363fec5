import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../tokens/layout';

type EqualColumnsProps = PropsWithChildren<{ minColumnWidth?: number; gap?: number }>;

/** Equal-width children, such as a button pair. They stack on a narrow screen or with large text. */
export const EqualColumns = ({
  minColumnWidth = 120,
  gap = SPACING.gap,
  children,
}: EqualColumnsProps): ReactElement => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
