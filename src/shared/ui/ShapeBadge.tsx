import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { BADGE_HUES, type BadgeHue } from '../tokens/colors';
import { Icon } from './Icon';

/** Outlines in a 48 × 48 box. */
const SHAPE_PATHS = {
  square:
    'M16 0h16a16 16 0 0 1 16 16v16a16 16 0 0 1-16 16H16A16 16 0 0 1 0 32V16A16 16 0 0 1 16 0z',
  diamond:
    'M14.1 3.6a14 14 0 0 1 19.8 0l10.5 10.5a14 14 0 0 1 0 19.8L33.9 44.4a14 14 0 0 1-19.8 0L3.6 33.9a14 14 0 0 1 0-19.8z',
  drop: 'M24 0a24 24 0 0 1 0 48H8a8 8 0 0 1-8-8V24A24 24 0 0 1 24 0z',
  circle: 'M24 0a24 24 0 0 1 0 48a24 24 0 0 1 0-48z',
};

type BadgeShape = keyof typeof SHAPE_PATHS;

const HUES = Object.keys(BADGE_HUES) as BadgeHue[];
const SHAPES = Object.keys(SHAPE_PATHS) as BadgeShape[];

/** Derives a hue and a shape from a UUID, so that an entity looks the same on every screen. */
export function deriveBadgeStyle(id: string): { hue: BadgeHue; shape: BadgeShape } {
  return {
    hue: HUES[parseInt(id.slice(-2), 16) % HUES.length] ?? 'blue',
    shape: SHAPES[parseInt(id.slice(-4, -2), 16) % SHAPES.length] ?? 'square',
  };
}

type ShapeBadgeProps = PropsWithChildren<{
  hue: BadgeHue;
  shape?: BadgeShape;
  icon?: LucideIcon;
  size?: number;
}>;

export const ShapeBadge = ({
  hue,
  shape = 'square',
  icon,
  size = 48,
  children,
}: ShapeBadgeProps): ReactElement => {
  const gradientId = useId();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-0.5 -0.5 49 49">
        <Defs>
          <LinearGradient id={gradientId} x1={1} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={BADGE_HUES[hue]} stopOpacity={0.08} />
            <Stop offset={1} stopColor={BADGE_HUES[hue]} stopOpacity={0.4} />
          </LinearGradient>
        </Defs>
        <Path d={SHAPE_PATHS[shape]} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {icon ? <Icon icon={icon} size={size / 2} /> : children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
