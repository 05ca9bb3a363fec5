import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '../../features/subscription/subscriptionRules';
import type { Subscription } from '../../shared/api/generated/api.schemas';
import { formatDate } from '../../shared/text/dates';
import type { Tone } from '../../shared/tokens/colors';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { type CapsuleLayout, HeroBackground } from '../../shared/ui/HeroBackground';
import { LogoMark } from '../../shared/ui/LogoMark';

const CAPSULES: CapsuleLayout[] = [{ bottom: -6, right: -40, width: 180, angle: -35 }];

const STATUS_TONES: Record<SubscriptionStatus, Tone> = {
  renewing: 'success',
  ending: 'accent',
  grace: 'warning',
  expired: 'neutral',
  revoked: 'neutral',
};

export const SubscriptionCard = ({
  subscription,
}: {
  subscription: Subscription;
}): ReactElement => {
  const { t } = useTranslation();
  const status = getSubscriptionStatus(subscription);
  const date = formatDate(subscription.expiresAt);

  return (
    <Card style={styles.card}>
      <View style={styles.section}>
        <HeroBackground capsules={CAPSULES} />
        <View style={styles.statusRow}>
          <LogoMark size={36} />
          <Chip tone={STATUS_TONES[status]} label={t(`subscription.details.status.${status}`)} />
        </View>
        <AppText role="heading" variant="title" color="onBrand">
          {t(`subscription.details.planName.${subscription.plan}`)}
        </AppText>
        <AppText variant="labelMedium" color="onBrand">
          {t(`subscription.details.store.${subscription.store}`)}
        </AppText>
      </View>
      <View style={styles.section}>
        <AppText variant="bodyMedium">
          {t(`subscription.details.headline.${status}`, { date })}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t(`subscription.details.explanation.${status}`)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  section: { gap: 2, paddingHorizontal: 20, paddingVertical: 18 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.card,
  },
});
