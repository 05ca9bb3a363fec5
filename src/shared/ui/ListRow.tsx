import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { SPACING } from '../tokens/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> & {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A badge or an avatar, instead of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps): ReactElement => {
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color="textSecondary" />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <AppText variant={leading ? 'bodyMedium' : 'body'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="iconMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 13,
  },
  icon: { marginLeft: 4 },
  text: { flex: 1 },
});
