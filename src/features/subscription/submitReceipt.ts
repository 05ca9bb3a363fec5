import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '../../shared/api/ApiError';
import { getAccount } from '../../shared/api/generated/accounts';
import type { ReceiptOutcome, StoreReceipt } from '../../shared/api/generated/api.schemas';
import { verifyReceipt } from '../../shared/api/generated/subscriptions';
import { i18n } from '../../shared/i18n';
import type { Billing } from '../../shared/services/Billing';
import { showToast } from '../../shared/ui/toast';
import { accountQuery } from '../account/accountQuery';
import { cacheAccount } from '../account/cacheAccount';
import { SUBSCRIPTION_QUERY_KEY } from './subscriptionQueries';

/** Has the server verify a receipt. After any failure the purchase stays unfinished in the store. */
export async function submitReceipt(
  billing: Billing,
  queryClient: QueryClient,
  receipt: StoreReceipt,
): Promise<ReceiptOutcome> {
  const wasLocked = queryClient.getQueryData(accountQuery.queryKey)?.access !== 'full';
  const { outcome } = await verifyReceipt(receipt);
  if (outcome === 'pending') {
    return outcome;
  }

  await cacheAccount(queryClient, await getAccount());
  queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
  if (outcome === 'entitled' && wasLocked) {
    showToast(i18n.t('subscription.activated'));
  }
  await billing.finishPurchase(receipt);
  return outcome;
}

/** Whether the server may still accept the receipt whose submission failed with `error`. */
export function isRetryableReceiptError(error: unknown): boolean {
  return (
    isTransientError(error) || hasErrorCode(error, 'store_unavailable', 'store_not_configured')
  );
}
