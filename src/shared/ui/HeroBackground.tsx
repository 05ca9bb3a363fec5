import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { GRADIENTS } from '../tokens/colors';
import { RADII } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { Gradient } from './Gradient';

export type CapsuleLayout = Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'> & {
  width: number;
  angle: number;
};

/** Fills its parent with the brand gradient and translucent capsules. */
export const HeroBackground = ({
  capsules,
}: {
  capsules: readonly CapsuleLayout[];
}): ReactElement => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Gradient colors={GRADIENTS.header} direction="diagonal" />
      {capsules.map(({ angle, ...frame }, index) => (
        <View
          key={index}
          style={[styles.capsule, frame, { transform: [{ rotate: `${angle}deg` }] }]}
        >
          <View style={styles.capsuleHalf} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    background: { overflow: 'hidden', backgroundColor: colors.accentSolid },
    capsule: {
      position: 'absolute',
      aspectRatio: 2.3,
      borderRadius: RADII.full,
      overflow: 'hidden',
      opacity: 0.32,
      backgroundColor: colors.onBrandMuted,
    },
    capsuleHalf: { width: '50%', height: '100%', backgroundColor: colors.onBrandMuted },
  }),
);
