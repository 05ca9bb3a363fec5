import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { pressButton } from '../../../test/formActions';
import { buildConversation, buildMessage } from '../../../test/messageFixtures';
import { buildAnswer, buildQuestion } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ConversationScreen } from './ConversationScreen';

const UNREAD_REPLY = buildMessage({ id: 'reply', fromStaff: true, body: 'Because.', readAt: null });

function renderConversation({
  side = 'learner',
  messages = [buildMessage()],
  question = null,
  account,
} = {}) {
  apiMock.onGet(/conversation$/).reply(200, { conversation: buildConversation(), question });
  apiMock.onGet(/messages$/).reply(() => [200, buildPage(messages)]);
  return renderScreen(ConversationScreen, {
    params: { conversationId: 'conversation', side },
    account,
  });
}

beforeEach(() => focusManager.setFocused(true));

it('marks the newest reply as read', async () => {
  apiMock.onPost('/conversations/conversation/read').reply(204);

  await renderConversation({ messages: [UNREAD_REPLY, buildMessage()] });

  await waitFor(() =>
    expect(apiMock.history.post).toMatchObject([{ data: '{"lastMessageId":"reply"}' }]),
  );
});

it('leaves a reply unread while the app is in the background', async () => {
  focusManager.setFocused(false);

  await renderConversation({ messages: [UNREAD_REPLY] });
  await screen.findByText('Because.');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(apiMock.history.post).toHaveLength(0);
});

it('keeps the text that was typed while a message was being sent', async () => {
  let resolveResponse;
  apiMock.onPost('/messages').reply(() => new Promise((resolve) => (resolveResponse = resolve)));
  await renderConversation();
  const field = await screen.findByLabelText('Write a message');
  fireEvent.changeText(field, 'First.');
  await pressButton('Send');

  fireEvent.changeText(field, 'First. Second.');
  resolveResponse([201, buildMessage()]);

  await waitFor(() => expect(field).toHaveDisplayValue('Second.'));
});

it('leads a lapsed learner to the Paywall instead of the reply box', async () => {
  const { navigationActions } = await renderConversation({ account: { access: 'lapsed' } });

  await pressButton('Subscribe to write');

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});

it('shows a trainer the answer key of a question that the learner has not answered', async () => {
  const { feedback } = buildAnswer('q1', { selectedOptionIds: [] });
  const question = { prompt: buildQuestion('q1'), answered: false, feedback, outdated: false };

  await renderConversation({ side: 'staff', question });

  expect(await screen.findByText('Not answered yet')).toBeOnTheScreen();
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

it('shows the learner their graded answer on request', async () => {
  const { feedback } = buildAnswer('q1', { outcome: 'incorrect', selectedOptionIds: ['q1-b'] });
  const question = { prompt: buildQuestion('q1'), answered: true, feedback, outdated: false };
  await renderConversation({ question });

  await pressButton('Show the options');

  expect(screen.getByText('Incorrect')).toBeOnTheScreen();
  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

it('lets a trainer mark the conversation as answered', async () => {
  apiMock
    .onPost('/staff/conversations/conversation/answered', { lastMessageId: 'message' })
    .reply(204);
  await renderConversation({ side: 'staff' });

  await pressButton('Mark as answered');

  expect(await screen.findByText('Marked as answered.')).toBeOnTheScreen();
});

it('loads earlier messages on request', async () => {
  apiMock.onGet(/messages$/).replyOnce(200, buildPage([buildMessage()], 'cursor'));
  await renderConversation({ messages: [buildMessage({ id: 'earlier', body: 'Earlier' })] });

  await pressButton('Show earlier messages');

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
});

it('recovers from a failed load with Retry', async () => {
  apiMock.onGet(/messages$/).networkErrorOnce();
  await renderConversation();

  await pressButton('Retry');

  expect(await screen.findByText('Why?')).toBeOnTheScreen();
});
