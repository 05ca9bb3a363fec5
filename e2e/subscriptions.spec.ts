import { launchWithAccount } from './support/accounts';
import { getButton, getText, pressButton, selectTab } from './support/actions';
import {
  confirmPendingPurchases,
  getPaywallHeading,
  openPaywall,
  triggerStoreEvent,
} from './support/billing';
import { failRequests } from './support/network';
import { getQuizCard, openQuiz } from './support/quiz';
import { expect, test } from './support/test';
import { CURRENT_THEME } from './support/themes';

/** Opens a quiz that the app still shows as unlocked. */
async function openQuizAfterStoreEvent(page, event) {
  const account = await launchWithAccount(page);
  await getQuizCard(page, CURRENT_THEME).waitFor();
  await triggerStoreEvent(page, account, event);
  await openQuiz(page, CURRENT_THEME);
  await getPaywallHeading(page).waitFor();
}

test(
  'a quiz card without a subscription leads to a monthly and a yearly plan',
  { tag: '@acceptance-03' },
  async ({ page }) => {
    await openPaywall(page);

    await expect(page.getByRole('radio')).toHaveText([
      /Yearly.*€49.99.*Around 100 quizzes a year/,
      /Monthly.*€5.99/,
    ]);
  },
);

test(
  'a monthly purchase activates the subscription and opens the quiz',
  { tag: '@acceptance-04' },
  async ({ page }) => {
    await openPaywall(page);

    await page.getByRole('radio', { name: /Monthly/ }).click();
    await pressButton(page, 'Buy monthly plan');

    await expect(getButton(page, 'Validate')).toBeVisible();
    await pressButton(page, 'Close');
    await selectTab(page, 'Account');
    await expect(getText(page, /^Monthly · renews/)).toBeVisible();
  },
);

test('a pending purchase opens the quiz once the store confirms it', async ({ page }) => {
  await openPaywall(page, 'pending');
  await pressButton(page, 'Buy yearly plan');
  await getText(page, 'Awaiting store confirmation').waitFor();

  await confirmPendingPurchases(page);

  await expect(getButton(page, 'Validate')).toBeVisible();
});

test('a paid receipt that could not be sent is verified on the next launch', async ({ page }) => {
  await openPaywall(page);
  await failRequests(page, '/subscriptions/verify');
  await pressButton(page, 'Buy yearly plan');
  await getText(page, 'Your purchase is safe').waitFor();

  await page.unrouteAll();
  await page.reload();

  await expect(getQuizCard(page, CURRENT_THEME)).toContainText('Start');
});

test('a quiz refused after a refund starts by itself after a purchase', async ({ page }) => {
  await openQuizAfterStoreEvent(page, 'refund');

  await pressButton(page, 'Buy yearly plan');

  await expect(getButton(page, 'Validate')).toBeVisible();
});

test('a learner can leave a quiz that was refused after expiry', async ({ page }) => {
  await openQuizAfterStoreEvent(page, 'expiry');

  await pressButton(page, 'Close');
  await getText(page, 'This needs a subscription.').waitFor();
  await pressButton(page, 'Close');

  await expect(getQuizCard(page, CURRENT_THEME)).toContainText('Locked');
});
