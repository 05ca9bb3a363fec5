import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import type { BadgeHue } from '../../shared/tokens/colors';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Button, type ButtonProps } from '../../shared/ui/Button';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';

type PaywallMessageProps = {
  icon: LucideIcon;
  hue: BadgeHue;
  title: string;
  message: string;
  action: ButtonProps;
};

/** Replaces the plans and the Buy button, in about the same height. */
export const PaywallMessage = ({
  icon,
  hue,
  title,
  message,
  action,
}: PaywallMessageProps): ReactElement => {
  useAnnouncement(title);
  return (
    <>
      <View style={styles.content}>
        <ShapeBadge hue={hue} shape="diamond" icon={icon} size={60} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <Button variant="tinted" {...action} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 8, padding: SPACING.gutter, paddingBottom: 4 },
});
