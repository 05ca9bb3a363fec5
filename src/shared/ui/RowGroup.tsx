import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows separated by dividers. */
export const RowGroup = ({ children }: PropsWithChildren): ReactElement => (
  <Card style={styles.card}>
    {Children.map(Children.toArray(children), (row, index) => (
      <>
        {index > 0 && <Divider inset={20} />}
        {row}
      </>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
