import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildAnswer, buildAttempt, buildQuestion } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { QuizPlayerScreen } from './QuizPlayerScreen';

const renderPlayer = () => renderScreen(QuizPlayerScreen, { params: { quizId: 'quiz' } });

async function startAttempt(overrides) {
  apiMock.onPost('/attempts').reply(200, buildAttempt(overrides));
  await renderPlayer();
  await screen.findByRole('button', { name: 'Validate' });
}

const stallResponse = () => new Promise(() => {});

/** Opens the player a second time, with the first attempt in the cache. */
async function reopenPlayer(replyToStart) {
  apiMock.onPost('/attempts').replyOnce(200, buildAttempt());
  apiMock.onPost('/attempts').reply(replyToStart);
  let playerNavigation;
  await renderScreen(
    (props) => {
      playerNavigation = props.navigation;
      return <QuizPlayerScreen {...props} />;
    },
    { params: { quizId: 'quiz' } },
  );
  await screen.findByRole('button', { name: 'Validate' });
  await act(async () => playerNavigation.replace('Subject', { quizId: 'quiz' }));
}

async function validateFirstOption() {
  await userEvent.press(screen.getByText('Option A'));
  await userEvent.press(screen.getByRole('button', { name: 'Validate' }));
}

it('disables Validate when no option is selected', async () => {
  await startAttempt();

  expect(screen.getByRole('button', { name: 'Validate' })).toBeDisabled();
});

it.each([
  ['radio', false, 1],
  ['checkbox', true, 2],
])(
  'after two taps on different %s options (multiple: %s), %i are selected',
  async (role, multiple, expectedCount) => {
    await startAttempt({ questions: [buildQuestion('q1', { multiple })] });

    await userEvent.press(screen.getByRole(role, { name: 'Option A' }));
    await userEvent.press(screen.getByRole(role, { name: 'Option B' }));

    expect(screen.getAllByRole(role, { checked: true })).toHaveLength(expectedCount);
  },
);

it('labels correct, incorrect and missed options in words', async () => {
  const feedback = {
    outcome: 'partial',
    selectedOptionIds: ['q1-a', 'q1-b'],
    correctOptionIds: ['q1-a', 'q1-c'],
  };
  apiMock.onPost(/answers$/).reply(200, buildAnswer('q1', feedback));
  await startAttempt({ questions: [buildQuestion('q1', { multiple: true }), buildQuestion('q2')] });

  await validateFirstOption();
  await screen.findByText('Partly right');

  ['Option ACorrect', 'Option BIncorrect', 'Option CMissed', 'Option D'].forEach((text, index) => {
    expect(screen.getAllByRole('checkbox')[index]).toHaveTextContent(text);
  });
});

it('keeps the feedback on screen after a double tap on Validate', async () => {
  apiMock.onPost(/answers$/).reply(200, buildAnswer('q1'));
  await startAttempt();
  await validateFirstOption();

  await userEvent.press(await screen.findByRole('button', { name: 'Next question' }));

  expect(screen.getByText('Explanation of q1')).toBeOnTheScreen();
});

it('resumes at the first unanswered question', async () => {
  await startAttempt({ answers: [buildAnswer('q1')] });

  expect(screen.getByRole('heading', { name: 'Stem of q2' })).toBeOnTheScreen();
});

it('saves the answer when the request times out', async () => {
  apiMock.onPost(/answers$/).timeout();
  await startAttempt();

  await validateFirstOption();

  expect(await screen.findByText('Answer saved')).toBeOnTheScreen();
});

it('says that the answer is saved after 3 s without a response', async () => {
  apiMock.onPost(/answers$/).reply(stallResponse);
  // The flush of this attempt never ends, so no other test can share its id.
  await startAttempt({ id: 'stalled' });
  await validateFirstOption();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByText('Answer saved')).toBeOnTheScreen();
});

it('shows a cached attempt before the server responds', async () => {
  await reopenPlayer(stallResponse);

  expect(screen.getByRole('heading', { name: 'Stem of q1' })).toBeOnTheScreen();
});

it('replaces a cached attempt when the server starts another', async () => {
  await reopenPlayer(() => [200, buildAttempt({ id: 'new', questions: [buildQuestion('q9')] })]);

  expect(await screen.findByRole('heading', { name: 'Stem of q9' })).toBeOnTheScreen();
});

it('says when the attempt was discarded', async () => {
  apiMock.onPost(/answers$/).reply(404, buildErrorBody('not_found'));
  await startAttempt();

  await validateFirstOption();

  expect(await screen.findByText('This attempt has ended')).toBeOnTheScreen();
});

it('says that starting a quiz needs a connection', async () => {
  onlineManager.setOnline(false);
  apiMock.onPost('/attempts').networkError();

  await renderPlayer();

  expect(await screen.findByText('Starting a quiz needs a connection')).toBeOnTheScreen();
});
