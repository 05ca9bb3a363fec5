import { act, screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildAnswer, buildQuestion } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { RepetitionScreen } from './RepetitionScreen';

const ANSWERS_PATH = '/repetition/answers';

const buildItem = (questionId, overrides = {}) => ({
  quizId: 'quiz',
  quizKind: 'synthesis',
  themeTitle: 'Statins',
  question: buildQuestion(questionId),
  answerChanged: false,
  ...overrides,
});

function renderBatch(items) {
  apiMock.onGet('/repetition/batch').reply(200, { items });
  return renderScreen(RepetitionScreen);
}

function mockAnswer(intervalDays) {
  apiMock.onPost(ANSWERS_PATH).reply(200, { feedback: buildAnswer('q1').feedback, intervalDays });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function validateOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
  await pressButton('Validate');
}

it('explains that nothing is due', async () => {
  await renderBatch([]);

  expect(await screen.findByText('Nothing to review for now')).toBeOnTheScreen();
});

it('says that a question is due because its answer changed', async () => {
  await renderBatch([buildItem('q1', { answerChanged: true })]);

  expect(await screen.findByText('The answer has changed')).toBeOnTheScreen();
});

it('offers Contact trainer', async () => {
  await renderBatch([buildItem('q1')]);

  expect(await screen.findByRole('button', { name: 'Contact trainer' })).toBeOnTheScreen();
});

it('gives feedback without a score', async () => {
  mockAnswer(3);
  await renderBatch([buildItem('q1')]);

  await validateOption('Option A');

  expect(await screen.findByText('Explanation of q1')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Score so far/)).not.toBeOnTheScreen();
});

it.each([
  [1, 'Right · Back tomorrow'],
  [7, 'Right · Back in 7 days'],
  [null, 'Right · Learned'],
])('summarises an interval of %s days as "%s"', async (intervalDays, expectedText) => {
  mockAnswer(intervalDays);
  await renderBatch([buildItem('q1')]);
  await validateOption('Option A');

  await pressButton('Finish review');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the selection for another try after a network error', async () => {
  apiMock.onPost(ANSWERS_PATH).networkErrorOnce();
  mockAnswer(3);
  await renderBatch([buildItem('q1')]);
  await validateOption('Option A');
  await screen.findByText('Check your connection and try again.');

  await pressButton('Validate');

  expect(await screen.findByText('Explanation of q1')).toBeOnTheScreen();
});

it('says that the first answer counts when the server returns another selection', async () => {
  mockAnswer(3);
  await renderBatch([buildItem('q1')]);

  await validateOption('Option B');

  expect(await screen.findByText(/Your first answer counts/)).toBeOnTheScreen();
});

it('skips a question that is no longer due', async () => {
  apiMock.onPost(ANSWERS_PATH).reply(404, buildErrorBody('not_found'));
  await renderBatch([buildItem('q1'), buildItem('q2')]);

  await validateOption('Option A');

  expect(await screen.findByRole('heading', { name: 'Stem of q2' })).toBeOnTheScreen();
});

it('loads a refused batch once it is invalidated after a purchase', async () => {
  apiMock.onGet('/repetition/batch').replyOnce(403, buildErrorBody('subscription_required'));
  const { queryClient } = await renderBatch([buildItem('q1')]);
  await screen.findByRole('button', { name: 'See plans' });

  await act(() =>
    queryClient.invalidateQueries({ predicate: ({ state }) => state.error !== null }),
  );

  expect(await screen.findByRole('heading', { name: 'Stem of q1' })).toBeOnTheScreen();
});
