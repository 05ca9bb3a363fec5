import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { buildMember } from '../../../test/discussionFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';

it('removes an unblocked member from the list', async () => {
  const member = buildMember();
  apiMock.onGet('/blocks').replyOnce(200, buildPage([member]));
  apiMock.onGet('/blocks').replyOnce(200, buildPage([]));
  apiMock.onDelete(`/blocks/${member.id}`).reply(204);
  await renderScreen(BlockedMembersScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  expect(await screen.findByText('No blocked members')).toBeOnTheScreen();
});

it('sends no request for an account that never subscribed', async () => {
  await renderScreen(BlockedMembersScreen, { account: { access: 'unsubscribed' } });

  expect(await screen.findByText('No blocked members')).toBeOnTheScreen();
  expect(apiMock.history.get).toEqual([]);
});
