import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlansQuery } from '../../features/subscription/subscriptionQueries';
import type { PurchaseMutation } from '../../features/subscription/usePurchaseMutation';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { Billing } from '../../shared/services/Billing';
import { SIZES } from '../../shared/tokens/layout';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { TextButton } from '../../shared/ui/TextButton';
import { PaywallMessage } from './PaywallMessage';
import { PaywallTerms } from './PaywallTerms';
import { PLAN_OPTION_HEIGHT } from './PlanOption';
import { PlanPicker } from './PlanPicker';
import { PurchaseNotice } from './PurchaseNotice';

type PlanOfferProps = { billing: Billing; purchase: PurchaseMutation };

/** The store's plans and terms. Restore stays available while the plans are not. */
export const PlanOffer = ({ billing, purchase }: PlanOfferProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: plans, isPending, isLoadingError, refetch } = usePlansQuery(billing);
  const isRestoring = purchase.isPending && purchase.variables.kind === 'restore';

  return (
    <>
      {isPending && (
        <Skeleton>
          <SkeletonBlock height={PLAN_OPTION_HEIGHT} />
          <SkeletonBlock height={PLAN_OPTION_HEIGHT} />
          <SkeletonBlock height={SIZES.control} />
        </Skeleton>
      )}
      {isLoadingError && (
        <>
          <PaywallMessage
            icon={CloudOff}
            hue="indigo"
            title={t('subscription.paywall.loadFailed')}
            message={t(isOnline ? 'errors.store_unavailable' : 'errors.offline')}
            action={{ label: t('common.retry'), icon: RefreshCw, onPress: refetch }}
          />
          <PurchaseNotice purchase={purchase} />
        </>
      )}
      {plans && <PlanPicker plans={plans} purchase={purchase} />}
      <View style={styles.restore}>
        <TextButton
          label={t(`subscription.paywall.${isRestoring ? 'restoring' : 'restore'}`)}
          isDisabled={purchase.isPending || !isOnline}
          onPress={() => purchase.mutate({ kind: 'restore' })}
        />
      </View>
      <PaywallTerms />
    </>
  );
};

const styles = StyleSheet.create({
  // Absorbs the padding of the button's 44-point target.
  restore: { marginVertical: -10 },
});
