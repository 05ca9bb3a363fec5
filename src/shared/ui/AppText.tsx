import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '../tokens/colors';
import { TEXT_STYLES, type TextVariant } from '../tokens/typography';
import { useColors } from '../tokens/useColors';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
};

export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: AppTextProps): ReactElement => {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
};
