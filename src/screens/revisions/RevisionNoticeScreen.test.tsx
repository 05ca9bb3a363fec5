import { screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { buildCurrentAnswer } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { RevisionNoticeScreen } from './RevisionNoticeScreen';

const PUBLISHED_AT = '2027-01-06T12:00:00Z';

const buildRevision = (id) => ({
  id,
  publishedAt: PUBLISHED_AT,
  changeNote: `Note of ${id}`,
  status: 'unread',
});

function renderNotice(overrides) {
  apiMock.onGet('/themes/theme/revisions').reply(200, {
    themeTitle: 'Statins',
    themeCategory: 'drugClass',
    revisions: [buildRevision('newer'), buildRevision('older')],
    changedQuestions: [],
    ...overrides,
  });
  apiMock.onPut().reply(204);
  return renderScreen(RevisionNoticeScreen, { params: { themeId: 'theme' } });
}

it('shows the change note of every revision', async () => {
  await renderNotice();

  expect(await screen.findAllByText(/^Note of/)).toHaveLength(2);
});

it('shows the earlier answer with the current one', async () => {
  const question = {
    id: 'q1',
    quizKind: 'synthesis',
    changedAt: PUBLISHED_AT,
    earlierStem: 'Stem of q1',
    earlierOptionTexts: ['5 mg'],
    currentAnswer: buildCurrentAnswer(),
  };

  await renderNotice({ changedQuestions: [question] });

  expect(await screen.findByText('5 mg')).toBeOnTheScreen();
  expect(screen.getByText('10 mg')).toBeOnTheScreen();
});

it('marks the newest revision as read', async () => {
  await renderNotice();

  await waitFor(() =>
    expect(apiMock.history.put).toMatchObject([{ url: '/revisions/newer/read' }]),
  );
});

it('explains that a theme has no revision for the learner', async () => {
  await renderNotice({ revisions: [] });

  expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
});
