import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { buildAccount } from '../../../test/accountFixtures';
import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { mockReceiptAcceptance } from '../../../test/subscriptionFixtures';
import { PaywallScreen } from './PaywallScreen';

const OWNED_ERROR = buildErrorBody('receipt_owned_by_another_account');

let billing;

beforeEach(async () => {
  billing = new FakeBilling();
  await billing.clearPurchases();
});

const renderPaywall = (services = { billing }) =>
  renderScreen(PaywallScreen, { account: { access: 'unsubscribed' }, services });

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('lists both plans with the store’s prices, yearly selected', async () => {
  await renderPaywall();

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Yearly.*€49.99/);
  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Monthly.*€5.99/);
});

it('buys the selected plan with the user id as its account token', async () => {
  const buy = jest.spyOn(billing, 'buy');
  await renderPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Buy monthly plan');

  expect(buy).toHaveBeenCalledWith('monthly', buildAccount().id);
});

it('changes nothing when the purchase is cancelled', async () => {
  billing.scenario = 'cancelled';
  await renderPaywall();

  await pressButton('Buy yearly plan');

  expect(await screen.findByRole('button', { name: /Buy/, disabled: false })).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

it('shows that a pending purchase awaits the store', async () => {
  billing.scenario = 'pending';
  await renderPaywall();

  await pressButton('Buy yearly plan');

  expect(await screen.findByText('Awaiting store confirmation')).toBeOnTheScreen();
});

it('explains a store failure', async () => {
  await renderPaywall();
  billing.scenario = 'failure';

  await pressButton('Buy yearly plan');

  expect(await screen.findByText(/The store couldn’t complete that/)).toBeOnTheScreen();
});

it('does not offer a second purchase while a paid one is unconfirmed', async () => {
  await renderPaywall();

  await pressButton('Buy yearly plan');

  expect(await screen.findByText('Your purchase is safe')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
});

it('closes when Retry confirms a paid purchase', async () => {
  await billing.buy('yearly', 'user-id');
  const { navigationActions } = await renderPaywall();
  await screen.findByText('Your purchase is safe');
  mockReceiptAcceptance();

  await pressButton('Retry');

  await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
});

it('says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore.')).toBeOnTheScreen();
});

it('says when the restored purchase belongs to another account', async () => {
  await billing.buy('yearly', 'other-user-id');
  apiMock.onPost('/subscriptions/verify').reply(409, OWNED_ERROR);
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another Posolo account/)).toBeOnTheScreen();
});

it('restores a valid purchase that follows a refused one', async () => {
  const receipts = ['refused', 'valid'].map((receipt) => ({ store: 'apple', receipt }));
  jest.spyOn(billing, 'restore').mockResolvedValue({ status: 'success', receipts });
  apiMock.onPost('/subscriptions/verify').replyOnce(409, OWNED_ERROR);
  mockReceiptAcceptance();
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Your subscription is active.')).toBeOnTheScreen();
});

it('recovers from a failed load with Retry', async () => {
  billing.scenario = 'failure';
  await renderPaywall();
  billing.scenario = 'success';

  await pressButton('Retry');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

it('treats an empty list of plans as a failed load', async () => {
  jest.spyOn(billing, 'getPlans').mockResolvedValue([]);

  await renderPaywall();

  expect(await screen.findByText('We couldn’t load the plans')).toBeOnTheScreen();
});

it('disables Buy while offline', async () => {
  onlineManager.setOnline(false);

  await renderPaywall();

  expect(await screen.findByRole('button', { name: 'Buy yearly plan' })).toBeDisabled();
});

it('says that purchases are unavailable without a Billing', async () => {
  await renderPaywall({});

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
});
