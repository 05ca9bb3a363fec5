import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../tokens/colors';
import { useColors } from '../tokens/useColors';

/** The path of assets/logo.svg: capsule, hollow half and check. */
const LOGO_PATH = [
  'M32.08 5.48 A18.69 18.69 0 0 1 58.52 31.92 L31.92 58.52 A18.69 18.69 0 0 1 5.48 32.08 Z',
  'M21.82 21.82 L8.52 35.12 A14.39 14.39 0 0 0 28.88 55.48 L42.18 42.18 Z',
  'M37.63 19.29 A2.14 2.14 0 0 0 34.57 22.31 L39.87 27.71 A2.14 2.14 0 0 0 43.02 27.62',
  'L52.32 17.02 A2.14 2.14 0 0 0 49.08 14.18 L41.31 23.04 Z',
].join(' ');

export const LogoMark = ({
  size,
  color = 'onBrand',
}: {
  size: number;
  color?: ColorToken;
}): ReactElement => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={LOGO_PATH} fill={colors[color]} />
      </Svg>
    </View>
  );
};
