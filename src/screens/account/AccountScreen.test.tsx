import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildAccount } from '../../../test/accountFixtures';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { buildSubscription, mockSubscription } from '../../../test/subscriptionFixtures';
import { AccountScreen } from './AccountScreen';

const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

beforeEach(() => onlineManager.setOnline(true));

it('reloads its rows on pull to refresh', async () => {
  apiMock.onGet('/account').reply(200, buildAccount());
  mockSubscription(buildSubscription());
  await renderScreen(AccountScreen);
  await screen.findByText(/Yearly · renews/);
  mockSubscription(buildSubscription({ autoRenews: false }));

  await pullToRefresh();

  expect(await screen.findByText(/Yearly · ends/)).toBeOnTheScreen();
});

it('reports a failed refresh', async () => {
  apiMock.onAny().networkError();
  await renderScreen(AccountScreen);

  await pullToRefresh();

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});

it('shows a notice while offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen(AccountScreen);

  expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
});
