import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { pressButton } from '../../../test/formActions';
import { buildMessage } from '../../../test/messageFixtures';
import { buildQuestion } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ContactTrainerButton } from './ContactTrainerButton';

const Subject = () => (
  <ContactTrainerButton
    quizId="quiz"
    quizKind="synthesis"
    themeTitle="Statins"
    question={buildQuestion('q1')}
  />
);

const getField = () => screen.getByLabelText('Your question or remark');
const listRequests = () => apiMock.history.post.map(({ data }) => JSON.parse(data));

async function writeMessage(text) {
  await renderScreen(Subject);
  await pressButton('Contact trainer');
  fireEvent.changeText(getField(), text);
}

async function failToSend(text) {
  apiMock.onPost('/messages').networkError();
  await writeMessage(text);
  await pressButton('Send');
  await screen.findByText(/try again/);
}

it('attaches the quiz and the question', async () => {
  apiMock.onPost('/messages').reply(201, buildMessage());
  await writeMessage('Why?');

  await pressButton('Send');

  expect(await screen.findByText(/^Sent\./)).toBeOnTheScreen();
  expect(listRequests()).toMatchObject([{ quizId: 'quiz', questionId: 'q1', body: 'Why?' }]);
});

it('disables Send for a blank message', async () => {
  await writeMessage('  ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('explains that a message is too long', async () => {
  await writeMessage('a'.repeat(2001));

  expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
});

it('keeps the text after an attempt to send offline', async () => {
  onlineManager.setOnline(false);

  await failToSend('Why?');

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('Why?');
});

it('repeats the message id on a retry', async () => {
  await failToSend('Why?');

  await pressButton('Send');

  const [firstRequest, secondRequest] = listRequests();
  expect(secondRequest.id).toBe(firstRequest.id);
});

it('uses a new message id after an edit', async () => {
  await failToSend('Why?');
  fireEvent.changeText(getField(), 'Why not?');

  await pressButton('Send');

  const [firstRequest, secondRequest] = listRequests();
  expect(secondRequest.id).not.toBe(firstRequest.id);
});

it('clears the error once the text is edited', async () => {
  await failToSend('Why?');

  await userEvent.paste(getField(), 'Why not?');

  await waitFor(() => expect(screen.queryByText(/try again/)).toBeNull());
});

it('says when to try again after the rate limit', async () => {
  apiMock
    .onPost('/messages')
    .reply(429, buildErrorBody('rate_limited', { retryAfterSeconds: 600 }));
  await writeMessage('Why?');

  await pressButton('Send');

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

it('opens the Paywall for a lapsed learner', async () => {
  const { navigationActions } = await renderScreen(Subject, { account: { access: 'lapsed' } });

  await pressButton('Contact trainer');

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});
