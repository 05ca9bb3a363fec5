import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '../../shared/tokens/colors';
import { RADII } from '../../shared/tokens/layout';
import { useColors } from '../../shared/tokens/useColors';

type UnreadDotProps = { borderColor: ColorToken; position: Pick<ViewStyle, 'top' | 'right'> };

/** Marks an icon that leads to new messages. The icon's control must also tell screen readers. */
export const UnreadDot = ({ borderColor, position }: UnreadDotProps): ReactElement => {
  const colors = useColors();
  const colorStyle = { borderColor: colors[borderColor], backgroundColor: colors.warning };
  return <View style={[styles.dot, position, colorStyle]} />;
};

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: 12,
    height: 12,
    borderRadius: RADII.full,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
