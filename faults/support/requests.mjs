import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { callApi } from '../../bench/support/api.mjs';

export const PASSWORD = 'correct horse battery';

/** Returns the status and the error code. Unlike `callApi`, it does not throw on a 4xx or 5xx. */
export async function sendRequest(server, token, method, path, body) {
  const isForm = body instanceof FormData;
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const responseBody = JSON.parse((await response.text()) || 'null');
  return { status: response.status, code: responseBody?.code };
}

export async function registerAccount(server) {
  const email = `${randomUUID()}@example.org`;
  const registration = { email, password: PASSWORD, hasAcceptedTerms: true };
  return { email, ...(await callApi(server, null, 'POST', '/auth/register', registration)) };
}

/** Enqueues one mail to `email`. */
export const requestResetCode = (server, email) =>
  callApi(server, null, 'POST', '/auth/password-reset', { email });

export async function submitProof(server, token) {
  const form = new FormData();
  form.set('displayName', 'Camille Martin');
  form.set('profession', 'pharmacist');
  form.set('proof', new Blob([await readFile('dev/seed/proofs/pharmacist.jpg')]));
  return sendRequest(server, token, 'POST', '/profile/proof', form);
}
