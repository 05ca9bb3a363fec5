import { randomUUID } from 'node:crypto';

import { launchApp, launchWithAccount, PASSWORD } from './support/accounts';
import { getButton, getText, pressButton } from './support/actions';
import { fillField } from './support/forms';
import { expect, test } from './support/test';
import {
  createApplicant,
  createApplicantName,
  NEW_ACCOUNT,
  openQueueAsVerifier,
  openSubmission,
  pickProof,
} from './support/verification';

const MAX_PROOF_BYTES = 2 * 1024 * 1024;

const returnToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Random pixels, which compress worse than any photograph. */
async function createNoiseJpeg(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const image = new ImageData(size.width, size.height);
      const pixels = new Uint32Array(image.data.buffer);
      for (let index = 0; index < pixels.length; index += 1) {
        pixels[index] = 0xff000000 | (Math.random() * 0xffffff);
      }
      canvas.getContext('2d').putImageData(image, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.5);
    },
    { width, height },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test(
  'a new account gets Profile setup and no quiz',
  { tag: '@acceptance-01' },
  async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'Create an account');
    await fillField(page, 'Email', `${randomUUID()}@posolo.test`);
    await fillField(page, 'Password', PASSWORD);
    await page.getByRole('checkbox').click();

    await pressButton(page, 'Create account');

    await expect(getText(page, 'Confirm your status')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Quizzes' })).toHaveCount(0);
  },
);

test(
  'an approved applicant reaches the Home tabs on refresh',
  { tag: '@acceptance-02' },
  async ({ page, secondPage }) => {
    const displayName = createApplicantName();
    await launchWithAccount(page, NEW_ACCOUNT);
    await fillField(page, 'Display name', displayName);
    await page.getByRole('radio', { name: 'Pharmacist' }).click();
    await pickProof(page);
    await pressButton(page, 'Submit for verification');
    await getText(page, 'We’re checking your proof').waitFor();

    await openQueueAsVerifier(secondPage);
    await openSubmission(secondPage, displayName);
    await pressButton(secondPage, 'Approve');
    await getText(secondPage, `${displayName} is approved`).waitFor();
    await pressButton(page, 'Check status');

    await expect(page.getByRole('tab', { name: 'Quizzes' })).toBeVisible();
  },
);

test('a rejected applicant reads the reason and resubmits', async ({ page, secondPage }) => {
  const applicant = await createApplicant(page);
  await launchApp(page, applicant);
  await openQueueAsVerifier(secondPage);
  await openSubmission(secondPage, applicant.displayName);
  await pressButton(secondPage, 'Reject');
  await secondPage.getByRole('radio', { name: 'Expired' }).click();
  await pressButton(secondPage, 'Reject proof');
  await getText(secondPage, /for another proof$/).waitFor();

  await returnToForeground(page);
  await expect(getText(page, /^Reason: The document has expired/)).toBeVisible();
  await pressButton(page, 'Send a new proof');
  await pickProof(page);
  await pressButton(page, 'Submit for verification');

  await expect(getText(page, 'We’re checking your proof')).toBeVisible();
});

test('a 12-megapixel photo is compressed under 2 MB', async ({ page }) => {
  await launchWithAccount(page, NEW_ACCOUNT);
  const buffer = await createNoiseJpeg(page, 4000, 3000);
  expect(buffer.length).toBeGreaterThan(MAX_PROOF_BYTES);

  await pickProof(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

  await expect(getButton(page, 'Submit for verification')).toBeEnabled();
});

test('the full-screen proof zooms in', async ({ page }) => {
  await openQueueAsVerifier(page);
  await openSubmission(page, 'Idris B.');
  await pressButton(page, 'View full screen');
  const image = page.getByRole('img', { name: 'Proof sent by Idris B.' });

  await image.dblclick({ force: true });

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});
