import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Subscription } from '../../shared/api/generated/api.schemas';
import { getCurrentSubscription } from '../../shared/api/generated/subscriptions';
import { MAX_PERSIST_DAYS } from '../../shared/api/queries';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import type { Billing, StorePlan } from '../../shared/services/Billing';
import { accountQuery } from '../account/accountQuery';
import { hasEnded } from './subscriptionRules';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** `data` is null for an account that has never subscribed. */
export function useSubscriptionQuery(): UseQueryResult<Subscription | null> {
  useRefetchOnFocus(SUBSCRIPTION_QUERY_KEY);
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: async ({ client }) => {
      const { subscription } = await getCurrentSubscription();
      if (subscription && hasEnded(subscription)) {
        markAccountLapsed(client);
      } else if (subscription && client.getQueryData(accountQuery.queryKey)?.access !== 'full') {
        // A recovered payment or a purchase on another phone has restored access.
        client.prefetchQuery({ ...accountQuery, staleTime: 0 });
      }
      return subscription;
    },
    // The learner changes the subscription in the store's own app.
    refetchOnWindowFocus: 'always',
    meta: { persistDays: MAX_PERSIST_DAYS },
  });
}

/** Corrects a cached learner who still has full access, for whom the Paywall closes at once. */
export function markAccountLapsed(queryClient: QueryClient): void {
  const { queryKey } = accountQuery;
  const account = queryClient.getQueryData(queryKey);
  if (account?.role === 'learner' && account.access === 'full') {
    queryClient.setQueryData(queryKey, { ...account, access: 'lapsed' });
    queryClient.invalidateQueries({ queryKey, exact: true });
  }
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
