import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAccount } from '../../../test/accountFixtures';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { buildSubscription, mockSubscription } from '../../../test/subscriptionFixtures';
import { accountQuery } from '../../features/account/accountQuery';
import { SubscriptionScreen } from './SubscriptionScreen';

it('opens the store’s page from Manage subscription', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockSubscription(buildSubscription());
  await renderScreen(SubscriptionScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Manage subscription' }));

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

it('asks for a new payment method during grace', async () => {
  mockSubscription(buildSubscription({ state: 'grace' }));

  await renderScreen(SubscriptionScreen);

  expect(await screen.findByText(/Update your payment method by 9 Jan 2028/)).toBeOnTheScreen();
});

it('offers the plans once the subscription has ended', async () => {
  mockSubscription(buildSubscription({ state: 'expired' }));
  const { navigationActions } = await renderScreen(SubscriptionScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'See plans' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});

it('removes full access from the cached account once the subscription has ended', async () => {
  mockSubscription(buildSubscription({ state: 'revoked' }));

  const { queryClient } = await renderScreen(SubscriptionScreen);
  await screen.findByText('Refunded');

  expect(queryClient.getQueryData(accountQuery.queryKey).access).toBe('lapsed');
});

it('restores full access to the cached account once the subscription is active again', async () => {
  mockSubscription(buildSubscription());
  apiMock.onGet('/account').reply(200, buildAccount());

  const { queryClient } = await renderScreen(SubscriptionScreen, { account: { access: 'lapsed' } });

  await waitFor(() => expect(queryClient.getQueryData(accountQuery.queryKey).access).toBe('full'));
});

it('recovers from a failed load with Retry', async () => {
  apiMock.onGet('/subscriptions/current').networkErrorOnce();
  mockSubscription(buildSubscription());
  await renderScreen(SubscriptionScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'Yearly plan' })).toBeOnTheScreen();
});
