import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { QuestionStatisticsScreen } from './QuestionStatisticsScreen';

const buildStatistics = (quizKind, overrides = {}) => ({
  id: quizKind,
  quizKind,
  stem: `Stem of the ${quizKind} question`,
  learnerCount: 20,
  successPercentage: 35,
  options: [{ id: 'a', text: 'Option A', correct: true, learnerCount: 7, percentage: 35 }],
  messageCount: 3,
  flagged: false,
  ...overrides,
});

function renderStatistics(questions) {
  apiMock.onGet(/question-statistics$/).reply(200, { themeTitle: 'Statins', questions });
  return renderScreen(QuestionStatisticsScreen, { params: { themeId: 'theme' } });
}

it('shows the success rate and the number of messages', async () => {
  await renderStatistics([buildStatistics('synthesis')]);

  expect(await screen.findByText('35% right')).toBeOnTheScreen();
  expect(screen.getByText('3 messages')).toBeOnTheScreen();
});

it('points to a flagged question from its tab', async () => {
  await renderStatistics([
    buildStatistics('synthesis'),
    buildStatistics('practical', { flagged: true }),
  ]);

  await userEvent.press(await screen.findByRole('tab', { name: 'Practical · 1 to check' }));

  expect(screen.getByText('Check the answer key.')).toBeOnTheScreen();
});

it('explains that an unpublished theme has no statistics', async () => {
  await renderStatistics([]);

  expect(await screen.findByText('No statistics yet')).toBeOnTheScreen();
});
