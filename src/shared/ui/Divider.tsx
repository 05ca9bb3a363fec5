import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../tokens/useColors';

export const Divider = ({ inset = 0 }: { inset?: number }): ReactElement => {
  const colors = useColors();
  return (
    <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.surfaceMuted }} />
  );
};
