import {
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Billing } from '../../shared/services/Billing';
import { useServices } from '../../shared/services/environment';
import { isRetryableReceiptError, submitReceipt } from './submitReceipt';

export const UNCONFIRMED_PURCHASE_QUERY_KEY = ['unconfirmedPurchase'];

const RETRY_INTERVAL_MS = 30_000;

/** Submits the store's unfinished purchases. `data` is true while one of them needs a retry. */
export function useUnconfirmedPurchaseQuery(): UseQueryResult<boolean> {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: UNCONFIRMED_PURCHASE_QUERY_KEY,
    queryFn: billing ? () => submitUnfinishedReceipts(billing, queryClient) : skipToken,
    // Without data, `refetch` would join the run in progress and miss a newer purchase.
    initialData: false,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? RETRY_INTERVAL_MS : false),
  });
}

/** Delivers paid receipts on launch, on reconnection and when the store completes a purchase. */
export function useReceiptSync(): void {
  const { billing } = useServices();
  const { refetch } = useUnconfirmedPurchaseQuery();
  useEffect(() => billing?.subscribeToPurchases(() => refetch()), [billing, refetch]);
}

async function submitUnfinishedReceipts(
  billing: Billing,
  queryClient: QueryClient,
): Promise<boolean> {
  let needsRetry = false;
  for (const receipt of await billing.listUnfinishedReceipts()) {
    try {
      await submitReceipt(billing, queryClient, receipt);
    } catch (error) {
      // A refused receipt also stays unfinished, because its owner may sign in on this phone.
      needsRetry ||= isRetryableReceiptError(error);
    }
  }
  return needsRetry;
}
