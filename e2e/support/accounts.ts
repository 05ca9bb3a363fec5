import { randomUUID } from 'node:crypto';

import { TOKEN_STORAGE_KEY } from '../../dev/preview/browserTokenStorage';
import { expect } from './test';

export const PASSWORD = 'posolo-dev-password';

/**
 * Creates an account, by default an active subscriber. With the `email` of a seeded account, it
 * opens a session on that one, which tests must then leave unchanged.
 */
export async function createAccount(page, overrides = {}) {
  const fixture = {
    email: `${randomUUID()}@posolo.test`,
    displayName: 'Camille R.',
    profession: 'pharmacist',
    role: 'learner',
    verification: 'approved',
    subscription: 'active',
    ...overrides,
  };
  const response = await page.request.post('/api/dev/accounts', { data: fixture });
  await expect(response).toBeOK();
  const tokens = await response.json();

  /** Calls the API as this account, and returns the JSON body. */
  async function callApi(method, path, data) {
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const apiResponse = await page.request.fetch(`/api${path}`, { method, headers, data });
    await expect(apiResponse).toBeOK();
    return JSON.parse((await apiResponse.text()) || 'null');
  }

  return { ...fixture, id: tokens.userId, tokens, callApi };
}

/** Starts the app with `account` already signed in. */
export async function launchApp(page, account) {
  await page.goto('/api/unknown-path');
  await page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [TOKEN_STORAGE_KEY, JSON.stringify(account.tokens)],
  );
  await page.goto('/');
}

export async function launchWithAccount(page, overrides) {
  const account = await createAccount(page, overrides);
  await launchApp(page, account);
  return account;
}
