import { launchWithAccount } from '../support/accounts';
import { getButton, getText, pressButton, selectTab } from '../support/actions';
import { openPaywall, setBillingScenario, triggerStoreEvent } from '../support/billing';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { openQuiz } from '../support/quiz';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';
import { CURRENT_THEME } from '../support/themes';

async function openDetails(page) {
  await selectTab(page, 'Account');
  await pressButton(page, /^Subscription/);
}

test('paywall, plans and purchase results', async ({ page }) => {
  await openPaywall(page);
  await captureScreen(page, 'paywall-plans');
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await setBillingScenario(page, 'pending');
  await pressButton(page, 'Buy yearly plan');
  await captureScreen(page, 'paywall-pending');
  await pressButton(page, 'Back to plans');
  await setBillingScenario(page, 'success');
  const error = { code: 'receipt_owned_by_another_account', message: '' };
  await mockResponse(page, '/subscriptions/verify', error, 409);
  await pressButton(page, 'Buy yearly plan');
  await captureScreen(page, 'paywall-other-account');
  await failRequests(page, '/subscriptions/verify');
  await pressButton(page, 'Buy yearly plan');
  await captureScreen(page, 'paywall-unconfirmed');
});

test('paywall, failed load and loading', async ({ page }) => {
  await openPaywall(page, 'failure');
  await captureScreen(page, 'paywall-error');
  await setBillingScenario(page, 'unresponsive');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'paywall-loading');
});

test('paywall, offline', async ({ page }) => {
  await openPaywall(page);
  await goOffline(page);
  await captureScreen(page, 'paywall-offline');
});

test('paywall, purchases unavailable', async ({ page }) => {
  await launchWithAccount(page, { subscription: null });
  await page.goto('/?billing=none');
  await openQuiz(page, CURRENT_THEME);
  await getText(page, 'Purchases are unavailable').waitFor();
  await captureScreen(page, 'paywall-unavailable');
});

test('subscription, each state', async ({ page }) => {
  const account = await launchWithAccount(page);
  for (const [event, state] of [
    ['renewal', 'active'],
    ['cancellation', 'ending'],
    ['billingFailure', 'grace'],
    ['expiry', 'expired'],
    ['refund', 'refunded'],
  ]) {
    await triggerStoreEvent(page, account, event);
    await page.reload();
    await openDetails(page);
    await captureScreen(page, `subscription-${state}`);
  }
});

test('subscription, grace notice on Account', async ({ page }) => {
  await launchWithAccount(page, { subscription: 'grace' });
  await selectTab(page, 'Account');
  await getButton(page, 'Update payment method').waitFor();
  await captureScreen(page, 'subscription-account-grace');
});

test('subscription, failed load and loading', async ({ page }) => {
  await failRequests(page, '/subscriptions/current');
  await launchWithAccount(page);
  await openDetails(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'subscription-error');
  await stallRequests(page, '/subscriptions/current');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'subscription-loading');
});
