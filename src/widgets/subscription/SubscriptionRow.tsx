import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSubscriptionQuery } from '../../features/subscription/subscriptionQueries';
import { getSubscriptionStatus } from '../../features/subscription/subscriptionRules';
import { formatDate } from '../../shared/text/dates';
import { SPACING } from '../../shared/tokens/layout';
import { TEXT_STYLES } from '../../shared/tokens/typography';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { Touchable } from '../../shared/ui/Touchable';

/** A learner's plan, state and date. It opens the details or, without any, the Paywall. */
export const SubscriptionRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: subscription, isPending } = useSubscriptionQuery();

  const formatSummary = (): string => {
    if (!subscription) {
      return t(`subscription.summary.${subscription === null ? 'none' : 'unknown'}`);
    }
    return t(`subscription.summary.${getSubscriptionStatus(subscription)}`, {
      plan: t(`subscription.plan.${subscription.plan}`),
      date: formatDate(subscription.expiresAt),
    });
  };

  return (
    <Touchable
      onPress={() => navigation.navigate(subscription === null ? 'Paywall' : 'Subscription')}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {t('subscription.title')}
        </AppText>
        {isPending ? (
          <Skeleton>
            <SkeletonBlock width="70%" height={TEXT_STYLES.body.lineHeight} />
          </Skeleton>
        ) : (
          <AppText>{formatSummary()}</AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="iconMuted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.card,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
