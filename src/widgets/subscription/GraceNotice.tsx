import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriptionQuery } from '../../features/subscription/subscriptionQueries';
import { getManageUrl } from '../../features/subscription/subscriptionRules';
import { openLink } from '../../shared/navigation/openLink';
import { formatDate } from '../../shared/text/dates';
import { Notice } from '../../shared/ui/Notice';

/** Renders nothing unless the subscription is in its grace period. */
export const GraceNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const { data: subscription } = useSubscriptionQuery();
  if (subscription?.state !== 'grace') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CreditCard}
      title={t('subscription.grace.title')}
      message={t('subscription.grace.message', { date: formatDate(subscription.expiresAt) })}
      action={{
        label: t('subscription.grace.action'),
        onPress: () => openLink(getManageUrl(subscription)),
      }}
    />
  );
};
