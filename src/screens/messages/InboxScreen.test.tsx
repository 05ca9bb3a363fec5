import { screen } from '@testing-library/react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { buildConversation } from '../../../test/messageFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { InboxScreen } from './InboxScreen';

function renderInbox(conversations) {
  apiMock.onGet('/staff/conversations').reply(200, buildPage(conversations));
  return renderScreen(InboxScreen);
}

it('heads the unanswered and the answered conversations once each', async () => {
  await renderInbox([
    buildConversation({ id: 'first' }),
    buildConversation({ id: 'second' }),
    buildConversation({ id: 'third', awaitingReply: false }),
  ]);

  const headings = await screen.findAllByRole('heading', { name: /answer/i });

  expect(headings.map(({ props }) => props.children)).toEqual(['To answer', 'Answered']);
});

it('shows the number of unread messages of a conversation', async () => {
  await renderInbox([buildConversation({ unreadCount: 2 })]);

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});

it('explains an empty inbox', async () => {
  await renderInbox([]);

  expect(await screen.findByText('The inbox is empty')).toBeOnTheScreen();
});
