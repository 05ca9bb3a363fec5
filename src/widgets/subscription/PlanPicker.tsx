import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateYearlySaving } from '../../features/subscription/subscriptionRules';
import type { PurchaseMutation } from '../../features/subscription/usePurchaseMutation';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { StorePlan } from '../../shared/services/Billing';
import { Button } from '../../shared/ui/Button';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PlanOption } from './PlanOption';
import { PurchaseNotice } from './PurchaseNotice';

type PlanPickerProps = { plans: [StorePlan, ...StorePlan[]]; purchase: PurchaseMutation };

export const PlanPicker = ({ plans, purchase }: PlanPickerProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedPlan, setSelectedPlan] = useState(plans[0].plan);
  const pendingKind = purchase.isPending ? purchase.variables.kind : undefined;

  return (
    <>
      <View role="radiogroup" aria-label={t('subscription.paywall.plans')} style={styles.plans}>
        {plans.map((storePlan) => (
          <PlanOption
            key={storePlan.plan}
            storePlan={storePlan}
            savingPercent={storePlan.plan === 'yearly' ? calculateYearlySaving(plans) : 0}
            isSelected={storePlan.plan === selectedPlan}
            isDisabled={purchase.isPending}
            onPress={() => setSelectedPlan(storePlan.plan)}
          />
        ))}
      </View>
      <OfflineNotice message={t('subscription.paywall.offlineMessage')} />
      <PurchaseNotice purchase={purchase} />
      <Button
        label={t(`subscription.paywall.buy.${selectedPlan}`)}
        isLoading={pendingKind === 'buy'}
        isDisabled={!isOnline || pendingKind === 'restore'}
        onPress={() => purchase.mutate({ kind: 'buy', plan: selectedPlan })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  plans: { gap: 8, paddingBottom: 4 },
});
