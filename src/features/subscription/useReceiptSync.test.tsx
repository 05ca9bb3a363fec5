import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { mockReceiptAcceptance } from '../../../test/subscriptionFixtures';
import { useReceiptSync } from './useReceiptSync';

const ACTIVATED_MESSAGE = 'Your subscription is active.';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const ReceiptSync = () => {
  useReceiptSync();
  return null;
};

/** Launches after a purchase whose receipt was never sent. */
async function launchAfterPurchase(scenario = 'success') {
  const billing = Object.assign(new FakeBilling(), { scenario });
  await billing.clearPurchases();
  await billing.buy('monthly', 'user-id');
  await renderScreen(ReceiptSync, { account: { access: 'lapsed' }, services: { billing } });
  await advanceTime(100);
  return billing;
}

it('sends an unfinished purchase on launch', async () => {
  mockReceiptAcceptance();

  await launchAfterPurchase();

  expect(await screen.findByText(ACTIVATED_MESSAGE)).toBeOnTheScreen();
});

it('finishes a purchase once the server has recorded it', async () => {
  mockReceiptAcceptance();

  const billing = await launchAfterPurchase();

  expect(await billing.listUnfinishedReceipts()).toEqual([]);
});

it.each([
  [503, buildErrorBody('store_unavailable')],
  [409, buildErrorBody('receipt_owned_by_another_account')],
  [200, { outcome: 'pending' }],
])('leaves the purchase unfinished after %i %j', async (status, body) => {
  apiMock.onPost('/subscriptions/verify').reply(status, body);

  const billing = await launchAfterPurchase();

  expect(await billing.listUnfinishedReceipts()).toHaveLength(1);
});

it('sends the receipt again on reconnection', async () => {
  await launchAfterPurchase();
  await act(async () => onlineManager.setOnline(false));
  mockReceiptAcceptance();

  await act(async () => onlineManager.setOnline(true));

  expect(await screen.findByText(ACTIVATED_MESSAGE)).toBeOnTheScreen();
});

it.each([
  ['store_unavailable', 503, 2],
  ['receipt_invalid', 422, 1],
])('retries %s on a timer only if a retry can succeed', async (code, status, expectedCount) => {
  apiMock.onPost('/subscriptions/verify').reply(status, buildErrorBody(code));
  await launchAfterPurchase();

  await advanceTime(31_000);

  expect(apiMock.history.post).toHaveLength(expectedCount);
});

it('sends a pending purchase when the store confirms it', async () => {
  mockReceiptAcceptance();
  const billing = await launchAfterPurchase('pending');

  await act(() => billing.confirmPendingPurchases());

  expect(await screen.findByText(ACTIVATED_MESSAGE)).toBeOnTheScreen();
});
