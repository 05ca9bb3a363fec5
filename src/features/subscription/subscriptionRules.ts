import type { Subscription } from '../../shared/api/generated/api.schemas';
import type { StorePlan } from '../../shared/services/Billing';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const ANDROID_APPLICATION_ID = 'app.posolo.mobile';

export type SubscriptionStatus = 'renewing' | 'ending' | 'grace' | 'expired' | 'revoked';

export function getSubscriptionStatus({ state, autoRenews }: Subscription): SubscriptionStatus {
  if (state !== 'active') {
    return state;
  }
  return autoRenews ? 'renewing' : 'ending';
}

export function hasEnded({ state }: Subscription): boolean {
  return state === 'expired' || state === 'revoked';
}

/** The page of the store that bills the subscription, whichever phone opens it. */
export function getManageUrl({ store, productId }: Subscription): string {
  if (store === 'apple') {
    return APP_STORE_SUBSCRIPTIONS_URL;
  }
  return productId === null
    ? PLAY_SUBSCRIPTIONS_URL
    : `${PLAY_SUBSCRIPTIONS_URL}?sku=${productId}&package=${ANDROID_APPLICATION_ID}`;
}

/** The yearly plan's saving over twelve monthly payments, as a percentage rounded down. */
export function calculateYearlySaving(plans: StorePlan[]): number {
  const monthly = plans.find(({ plan }) => plan === 'monthly');
  const yearly = plans.find(({ plan }) => plan === 'yearly');
  if (!monthly || !yearly) {
    return 0;
  }
  const twelveMonthsMicros = 12 * monthly.priceMicros;
  const savingMicros = twelveMonthsMicros - yearly.priceMicros;
  return savingMicros > 0 ? Math.floor((100 * savingMicros) / twelveMonthsMicros) : 0;
}
