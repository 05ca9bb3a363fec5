import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BadgeHue } from '../tokens/colors';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ShapeBadge } from './ShapeBadge';

type EmptyStateProps = {
  icon: LucideIcon;
  hue?: BadgeHue;
  title: string;
  message: string;
  action?: ButtonProps;
};

export const EmptyState = ({
  icon,
  hue = 'blue',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <ShapeBadge hue={hue} shape="diamond" icon={icon} size={96} />
    <View style={styles.text}>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
    {action && <Button variant="tinted" {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  text: { alignSelf: 'stretch', gap: 8 },
});
