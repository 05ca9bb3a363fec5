import { launchWithAccount, PASSWORD } from '../support/accounts';
import { getButton, getText, pressButton, selectTab } from '../support/actions';
import { fillField } from '../support/forms';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import {
  NEW_ACCOUNT,
  openQueueAsVerifier,
  openSubmission,
  pickProof,
} from '../support/verification';

const LONG_NAME = 'Dr Marie-Bernadette de La Rochefoucauld';

test('welcome, registration, sign-in and password reset', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'auth-welcome');
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'auth-registration');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-registration-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', 'camille@example.org');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-sign-in-error');
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'auth-forgot-password');
  await pressButton(page, 'Send code');
  await getText(page, 'Check your email').waitFor();
  await captureScreen(page, 'auth-reset-password');
});

test('failed account load and ended session', async ({ page }) => {
  await failRequests(page, '/account');
  const account = await launchWithAccount(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'auth-account-error');
  await account.callApi('POST', '/auth/logout', { refreshToken: account.tokens.refreshToken });
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'auth-session-ended');
});

test('account settings', async ({ page }) => {
  await launchWithAccount(page, { email: 'camille.roux@posolo.test' });
  await selectTab(page, 'Account');
  await captureScreen(page, 'settings-account');
  await pressButton(page, /^Edit profile/);
  await captureScreen(page, 'settings-profile');
  await fillField(page, 'Display name', LONG_NAME);
  await pressButton(page, 'Back');
  await captureScreen(page, 'settings-profile-unsaved');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Back');
  await pressButton(page, /^Change email/);
  await fillField(page, 'New email', 'c.roux@posolo.test');
  await fillField(page, 'Password', PASSWORD);
  await captureScreen(page, 'settings-email');
  await pressButton(page, 'Send code');
  await getButton(page, 'Confirm email').waitFor();
  await captureScreen(page, 'settings-email-code');
  await pressButton(page, 'Back');
  await pressButton(page, /^About/);
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-deletion');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-deletion-dialog');
});

test('staff profile', async ({ page }) => {
  await launchWithAccount(page, { ...NEW_ACCOUNT, role: 'verifier', displayName: LONG_NAME });
  await selectTab(page, 'Account');
  await captureScreen(page, 'settings-account-verifier');
  await pressButton(page, /^Edit profile/);
  await captureScreen(page, 'settings-profile-staff');
});

test('trainer account, offline', async ({ page }) => {
  await launchWithAccount(page, { role: 'trainer', subscription: null });
  await selectTab(page, 'Account');
  await getButton(page, /^Inbox/).waitFor();
  await goOffline(page);
  await captureScreen(page, 'settings-account-trainer-offline');
});

test('profile setup', async ({ page, context }) => {
  // Granting one permission denies the others, the camera among them.
  await context.grantPermissions(['notifications']);
  await launchWithAccount(page, NEW_ACCOUNT);
  await fillField(page, 'Display name', 'Aïcha S.');
  await page.getByRole('radio', { name: 'Pharmacist' }).click();
  await captureScreen(page, 'proof-setup');
  await pressButton(page, 'Camera');
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'proof-setup-denied');
  await pickProof(page);
  await failRequests(page, '/profile/proof');
  await pressButton(page, 'Submit for verification');
  await captureScreen(page, 'proof-setup-error');
  await stallRequests(page, '/profile/proof');
  await pressButton(page, 'Submit for verification');
  await captureScreen(page, 'proof-setup-uploading');
});

test('waiting', async ({ page }) => {
  await launchWithAccount(page, { email: 'rejected@posolo.test' });
  await getButton(page, 'Send a new proof').waitFor();
  await captureScreen(page, 'proof-rejected');
  await pressButton(page, 'Send a new proof');
  await captureScreen(page, 'proof-resubmission');
  await launchWithAccount(page, { email: 'pending@posolo.test' });
  await getButton(page, 'Check status').waitFor();
  await captureScreen(page, 'proof-pending');
  await goOffline(page);
  await captureScreen(page, 'proof-pending-offline');
});

test('queue and review', async ({ page }) => {
  await openQueueAsVerifier(page);
  await getText(page, 'Oldest first').waitFor();
  await captureScreen(page, 'verifier-queue');
  await openSubmission(page, 'Idris B.');
  await getButton(page, 'View full screen').waitFor();
  await captureScreen(page, 'verifier-review');
  await pressButton(page, 'View full screen');
  await pressButton(page, 'Rotate');
  await captureScreen(page, 'verifier-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reject');
  await expect(getButton(page, 'Reject proof')).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Expired' }).click();
  await captureScreen(page, 'verifier-rejection');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await stallRequests(page, '/staff/verifications/*/proof');
  await openSubmission(page, 'Tomas N.');
  await captureScreen(page, 'verifier-review-loading');
  await pressButton(page, 'Back');
  await goOffline(page);
  await openSubmission(page, 'Margaux P.');
  await captureScreen(page, 'verifier-review-offline');
});

test('queue, loading, failed and empty', async ({ page }) => {
  await stallRequests(page, '/staff/verifications');
  await openQueueAsVerifier(page);
  await captureScreen(page, 'verifier-queue-loading');
  await failRequests(page, '/staff/verifications');
  await openQueueAsVerifier(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'verifier-queue-error');
  await mockResponse(page, '/staff/verifications', { items: [], nextCursor: null });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'verifier-queue-empty');
});
