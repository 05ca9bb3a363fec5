import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../tokens/colors';
import { SIZES } from '../tokens/layout';
import { useColors } from '../tokens/useColors';

type IconProps = {
  icon: LucideIcon;
  color?: ColorToken;
  fill?: ColorToken;
  size?: number;
  strokeWidth?: number;
};

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(
  ({
    icon: Glyph,
    color = 'textPrimary',
    fill,
    size = SIZES.icon,
    strokeWidth = 1.5,
  }: IconProps): ReactElement => {
    const colors = useColors();
    return (
      <View aria-hidden>
        <Glyph
          color={colors[color]}
          fill={fill ? colors[fill] : 'none'}
          size={size}
          strokeWidth={strokeWidth}
        />
      </View>
    );
  },
);
