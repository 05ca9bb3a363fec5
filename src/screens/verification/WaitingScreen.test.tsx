import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildAccount } from '../../../test/accountFixtures';
import { apiMock } from '../../../test/apiMock';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { WaitingScreen } from './WaitingScreen';

const PENDING = { verification: 'pending', access: 'unverified' };

beforeEach(() => renderScreen(WaitingScreen, { account: PENDING }));

it('shows the address that the decision is mailed to', () => {
  expect(screen.getByText('camille@example.org')).toBeOnTheScreen();
});

it.each(['Sign out', 'Delete account'])('offers %s', (name) => {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('says so when a check finds the proof still pending', async () => {
  apiMock.onGet('/account').reply(200, buildAccount(PENDING));

  await pressButton('Check status');

  expect(await screen.findByText('Your proof is still in review')).toBeOnTheScreen();
});

it('reports a failed check', async () => {
  await pressButton('Check status');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});

it('shows the reason of a rejection after a pull to refresh', async () => {
  const rejection = { verification: 'rejected', rejectReason: 'The card has expired.' };
  apiMock.onGet('/account').reply(200, buildAccount({ ...PENDING, ...rejection }));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(/The card has expired/)).toBeOnTheScreen();
});
