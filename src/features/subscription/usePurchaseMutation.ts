import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { ReceiptOutcome, SubscriptionPlan } from '../../shared/api/generated/api.schemas';
import type { Billing, BillingResult } from '../../shared/services/Billing';
import { useAccount } from '../account/accountQuery';
import { isRetryableReceiptError, submitReceipt } from './submitReceipt';
import { UNCONFIRMED_PURCHASE_QUERY_KEY } from './useReceiptSync';

type PurchaseRequest = { kind: 'buy'; plan: SubscriptionPlan } | { kind: 'restore' };
type PurchaseOutcome = ReceiptOutcome | 'cancelled' | 'unconfirmed';

export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, PurchaseRequest>;

/** Buys or restores a subscription in the store, then has the server verify it. */
export function usePurchaseMutation(billing: Billing): PurchaseMutation {
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  return useMutation({
    mutationFn: async (request) => {
      const result =
        request.kind === 'buy' ? await billing.buy(request.plan, userId) : await billing.restore();
      return submitResult(billing, queryClient, result);
    },
  });
}

/** Of several receipts, the most favourable outcome counts. */
async function submitResult(
  billing: Billing,
  queryClient: QueryClient,
  result: BillingResult,
): Promise<PurchaseOutcome> {
  if (result.status !== 'success') {
    return result.status;
  }

  const outcomes: ReceiptOutcome[] = [];
  const errors: unknown[] = [];
  for (const receipt of result.receipts) {
    try {
      outcomes.push(await submitReceipt(billing, queryClient, receipt));
    } catch (error) {
      errors.push(error);
    }
  }

  if (outcomes.includes('entitled')) {
    return 'entitled';
  }
  if (errors.some(isRetryableReceiptError) && (await billing.listUnfinishedReceipts()).length > 0) {
    // Starts the retry interval of `useUnconfirmedPurchaseQuery`.
    queryClient.setQueryData(UNCONFIRMED_PURCHASE_QUERY_KEY, true);
    return 'unconfirmed';
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  return outcomes.includes('pending') ? 'pending' : 'notEntitled';
}
