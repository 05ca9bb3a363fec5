import { launchWithAccount } from './accounts';
import { getText } from './actions';
import { openQuiz } from './quiz';
import { expect } from './test';
import { CURRENT_THEME } from './themes';

export const getPaywallHeading = (page) => getText(page, 'Keep your practice up to date');

/** Selects one of `BILLING_SCENARIOS` until the page reloads. */
export const setBillingScenario = (page, scenario) =>
  page.evaluate((value) => (globalThis.fakeBilling.scenario = value), scenario);

export const confirmPendingPurchases = (page) =>
  page.evaluate(() => globalThis.fakeBilling.confirmPendingPurchases());

export async function triggerStoreEvent(page, { email }, event) {
  const data = { email, event };
  await expect(await page.request.post('/api/dev/store-events', { data })).toBeOK();
}

/** Taps a quiz card as a new approved learner who has no subscription. */
export async function openPaywall(page, scenario = 'success') {
  await launchWithAccount(page, { subscription: null });
  await setBillingScenario(page, scenario);
  await openQuiz(page, CURRENT_THEME);
  await getPaywallHeading(page).waitFor();
}
