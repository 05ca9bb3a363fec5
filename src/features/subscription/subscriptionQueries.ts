import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Subscription } from '../../shared/api/generated/api.schemas';
import { getCurrentSubscription } from '../../shared/api/generated/subscriptions';
import { MAX_PERSIST_DAYS } from '../../shared/api/queries';
import type { Billing, StorePlan } from '../../shared/services/Billing';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** `data` is null for an account that has never subscribed. */
export function useSubscriptionQuery(): UseQueryResult<Subscription | null> {
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: async () => (await getCurrentSubscription()).subscription,
    // The learner changes the subscription in the store's own app.
    refetchOnWindowFocus: 'always',
    meta: { persistDays: MAX_PERSIST_DAYS },
  });
}

/** The store's plans, yearly first. */
export function usePlansQuery(billing: Billing): UseQueryResult<[StorePlan, ...StorePlan[]]> {
  return useQuery({
    queryKey: ['storePlans'],
    queryFn: async (): Promise<[StorePlan, ...StorePlan[]]> => {
      const plans = await billing.getPlans();
      const [first, ...others] = ['yearly', 'monthly'].flatMap((name) =>
        plans.filter(({ plan }) => plan === name),
      );
      if (!first) {
        throw new Error('billing.getPlans returned no plan');
      }
      return [first, ...others];
    },
  });
}
