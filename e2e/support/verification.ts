import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { createAccount, launchWithAccount } from './accounts';
import { pressButton, selectTab } from './actions';
import { expect } from './test';

const SAMPLE_PROOF_PATH = 'dev/seed/proofs/pharmacist.jpg';

export const NEW_ACCOUNT = {
  displayName: null,
  profession: null,
  verification: 'none',
  subscription: null,
};

/** A name that identifies one test's submission in the shared queue. */
export const createApplicantName = () => `Applicant ${randomUUID().slice(0, 8)}`;

export async function pickProof(page, file = SAMPLE_PROOF_PATH) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Library'),
  ]);
  await fileChooser.setFiles(file);
  await page.getByRole('img', { name: 'Your proof' }).waitFor();
}

/** Creates an account and submits its proof through the API. */
export async function createApplicant(page) {
  const account = await createAccount(page, NEW_ACCOUNT);
  const displayName = createApplicantName();
  const response = await page.request.post('/api/profile/proof', {
    headers: { Authorization: `Bearer ${account.tokens.accessToken}` },
    multipart: { displayName, profession: 'nurse', proof: createReadStream(SAMPLE_PROOF_PATH) },
  });
  await expect(response).toBeOK();
  return { ...account, displayName };
}

export async function openQueueAsVerifier(page) {
  await launchWithAccount(page, { ...NEW_ACCOUNT, role: 'verifier' });
  await selectTab(page, 'Account');
  await pressButton(page, /^Verification queue/);
}

export const openSubmission = (page, displayName) =>
  page.getByRole('button', { name: displayName }).click();
