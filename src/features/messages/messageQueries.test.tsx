import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { buildMessage } from '../../../test/messageFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { receiveMessage, useMessagesQuery } from './messageQueries';

const FIRST_MESSAGE = buildMessage({ id: 'first' });
const SECOND_MESSAGE = buildMessage({ id: 'second' });

const MessageIds = () => {
  const { data } = useMessagesQuery('learner', 'conversation');
  return <Text>{data?.map(({ id }) => id).join()}</Text>;
};

const stallResponse = () => new Promise(() => {});

it('shows a message once when it is received twice', async () => {
  apiMock.onGet().replyOnce(200, buildPage([FIRST_MESSAGE]));
  apiMock.onGet().reply(stallResponse);
  const { queryClient } = await renderScreen(MessageIds);
  await screen.findByText('first');

  await act(async () => {
    receiveMessage(queryClient, SECOND_MESSAGE);
    receiveMessage(queryClient, SECOND_MESSAGE);
  });

  expect(await screen.findByText('second,first')).toBeOnTheScreen();
});

it('shows a message that is received during the first fetch', async () => {
  apiMock.onGet().replyOnce(stallResponse);
  apiMock.onGet().reply(200, buildPage([SECOND_MESSAGE, FIRST_MESSAGE]));
  const { queryClient } = await renderScreen(MessageIds);

  await act(async () => receiveMessage(queryClient, SECOND_MESSAGE));

  expect(await screen.findByText('second,first')).toBeOnTheScreen();
});
