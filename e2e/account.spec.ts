import { randomUUID } from 'node:crypto';

import { createAccount, launchWithAccount, PASSWORD } from './support/accounts';
import { getButton, getText, pressButton, selectTab } from './support/actions';
import { fillField } from './support/forms';
import { waitForEmailCode } from './support/mail';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a different long password';

async function getLoginStatus(page, email, password) {
  return (await page.request.post('/api/auth/login', { data: { email, password } })).status();
}

test('an emailed code resets a forgotten password', async ({ page }) => {
  const { email } = await createAccount(page);
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');

  await fillField(page, 'Code', await waitForEmailCode(email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Reset and sign in');

  await expect(page.getByRole('tab', { name: 'Quizzes' })).toBeVisible();
  expect(await getLoginStatus(page, email, NEW_PASSWORD)).toBe(200);
});

test('a mistyped email address is corrected from Waiting', async ({ page }) => {
  const newEmail = `${randomUUID()}@posolo.test`;
  await launchWithAccount(page, { verification: 'pending', subscription: null });
  await pressButton(page, /^Change email/);
  await fillField(page, 'New email', newEmail);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Send code');

  await fillField(page, 'Code', await waitForEmailCode(newEmail));
  await pressButton(page, 'Confirm email');

  await expect(getText(page, newEmail)).toBeVisible();
});

test('Account shows an edited display name', async ({ page }) => {
  await launchWithAccount(page);
  await selectTab(page, 'Account');
  await pressButton(page, /^Edit profile/);

  await fillField(page, 'Display name', 'Camille Roux');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Camille Roux')).toBeVisible();
});

test('a deleted account is signed out and cannot sign in', async ({ page }) => {
  const { email } = await launchWithAccount(page);
  await selectTab(page, 'Account');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Delete my account');

  await pressButton(page, 'Delete');

  await expect(getButton(page, 'Create an account')).toBeVisible();
  expect(await getLoginStatus(page, email, PASSWORD)).toBe(401);
});
