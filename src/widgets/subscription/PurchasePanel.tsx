import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchaseMutation } from '../../features/subscription/usePurchaseMutation';
import { useUnconfirmedPurchaseQuery } from '../../features/subscription/useReceiptSync';
import type { Billing } from '../../shared/services/Billing';
import { PaywallMessage } from './PaywallMessage';
import { PlanOffer } from './PlanOffer';

/** Offers the plans, except while a purchase is under way, so that nobody pays twice. */
export const PurchasePanel = ({ billing }: { billing: Billing }): ReactElement => {
  const { t } = useTranslation();
  const purchase = usePurchaseMutation(billing);
  const { data: isUnconfirmed, isFetching, refetch } = useUnconfirmedPurchaseQuery();

  if (isUnconfirmed) {
    return (
      <PaywallMessage
        icon={ShieldCheck}
        hue="teal"
        title={t('subscription.purchase.unconfirmed.title')}
        message={t('subscription.purchase.unconfirmed.message')}
        action={{
          label: t('common.retry'),
          icon: RefreshCw,
          isLoading: isFetching,
          onPress: refetch,
        }}
      />
    );
  }
  if (purchase.data === 'pending') {
    // The App Store sends no event when a pending purchase is declined, so the plans stay reachable.
    return (
      <PaywallMessage
        icon={Hourglass}
        hue="orange"
        title={t('subscription.purchase.pending.title')}
        message={t('subscription.purchase.pending.message')}
        action={{ label: t('subscription.purchase.backToPlans'), onPress: purchase.reset }}
      />
    );
  }
  return <PlanOffer billing={billing} purchase={purchase} />;
};
