import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../features/account/accountQuery';
import { useBadgeCount } from '../../features/messages/messageQueries';
import type { TabRoutes } from '../../shared/navigation/routes';
import { SIZES } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { UnreadDot } from '../../widgets/messages/UnreadDot';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Quizzes: Pill,
  Sheets: BookOpen,
  Progress: ChartPie,
  Discussions: MessageCircle,
  Account: CircleUser,
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const messageCount = useBadgeCount(useAccount().role === 'trainer' ? 'staff' : 'learner');

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 4, 6) }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const hasMessages = name === 'Account' && messageCount > 0;
        const selectTab = (): void => {
          // On the selected tab, this event scrolls to the top or pops a nested stack.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) {
            navigation.navigate(name);
          }
        };

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityHint={hasMessages ? t('messages.tabHint') : undefined}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon
                icon={TAB_ICONS[name]}
                size={26}
                color={isSelected ? 'accentText' : 'iconMuted'}
                strokeWidth={isSelected ? 2 : 1.5}
              />
              {hasMessages && <UnreadDot borderColor="surface" position={styles.dot} />}
            </View>
            <AppText
              variant="tab"
              color={isSelected ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.surfaceMuted,
      backgroundColor: colors.surface,
    },
    tab: {
      flexGrow: 1,
      minWidth: 56,
      minHeight: SIZES.control,
      alignItems: 'center',
      gap: 2,
      paddingTop: 10,
    },
    dot: { top: -1, right: -2 },
  }),
);
