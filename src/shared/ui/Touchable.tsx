import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '../tokens/layout';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A pressable area that dims while pressed. Its role defaults to `button`. */
export const Touchable = ({ role = 'button', style, ...props }: TouchableProps): ReactElement => (
  <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
);

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
