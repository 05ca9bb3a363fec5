import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount } from './accountFixtures';
import { apiMock, buildPage } from './apiMock';
import { buildReply, buildThread } from './discussionFixtures';
import { buildEditorTheme, buildThemeDraft, DRAFT_PATH } from './editorFixtures';
import { buildProgress, buildTimeline } from './progressFixtures';
import { buildAnswer, buildAttempt, buildTheme } from './quizFixtures';
import { pressElement, selectTab } from './renderApp';
import { buildSheetSummary } from './sheetFixtures';

const buildRows = (length, buildRow) => Array.from({ length }, (_, index) => buildRow(index));

/** Mocks every endpoint that the scenarios reach. Each list has `rowCount` rows, in one page. */
export function mockAppApi({ role = 'learner', rowCount = 10 } = {}) {
  const themes = buildRows(rowCount, (index) =>
    buildTheme({ id: `theme-${index}`, title: `Theme ${index}`, isCurrentWeek: index === 0 }),
  );
  const replies = buildRows(rowCount, (index) =>
    buildReply({ id: `reply-${index}`, body: `Reply ${index}` }),
  );
  const responseBodies = {
    '/account': buildAccount({ role }),
    '/conversations/unread-count': { count: 0 },
    '/discussions': buildPage(themes.map((theme) => ({ ...theme, threadCount: 1 }))),
    '/notification-settings': { newThemes: false },
    '/progress': buildProgress({ attemptCount: rowCount }),
    '/progress/history': buildPage(buildTimeline(Array(rowCount).fill(80)).reverse()),
    '/repetition': { dueCount: 0, changedCount: 0 },
    '/sheets': buildPage(themes.map(({ id, title }) => buildSheetSummary({ themeId: id, title }))),
    '/sheets/offline': [],
    '/staff/conversations/unanswered-count': { count: 0 },
    '/staff/reports/count': { count: 0 },
    '/staff/themes': buildPage([buildEditorTheme()]),
    '/staff/weeks/next': { weekStart: '2024-01-15', weekOffset: 1, theme: null },
    '/subscriptions/current': { subscription: null },
    '/themes': buildPage(themes),
    '/threads': buildPage([buildThread({ replyCount: rowCount })]),
    '/threads/thread-1': buildThread({ replyCount: rowCount }),
    '/threads/thread-1/replies': buildPage(replies),
    [DRAFT_PATH]: buildThemeDraft(),
  };
  Object.entries(responseBodies).forEach(([path, body]) => apiMock.onGet(path).reply(200, body));
  apiMock.onPost('/attempts').reply(200, buildAttempt());
  apiMock.onPost('/attempts/attempt/answers').reply(200, buildAnswer('q1'));
}

export const pressText = (text) => pressElement(screen.getByText(text));

export const openQuiz = () => pressElement(screen.getAllByLabelText(/Synthesis/)[0]);

async function openThread() {
  await selectTab('Discussions');
  await pressText('Theme 0');
  await pressText('Renal dosing');
}

async function openQuestionEditor() {
  await selectTab('Account');
  await pressText('Content');
  await pressText('SGLT2 inhibitors');
  await pressElement(screen.getAllByText('Synthesis quiz')[0]);
  await pressText('Which dose?');
}

const typeCharacter = (label) => fireEvent.changeText(screen.getByLabelText(label), 'a');

export const INTERACTIONS = [
  {
    name: 'selecting an option',
    routeName: 'QuizPlayer',
    openScreen: openQuiz,
    performAction: () => fireEvent.press(screen.getByText('Option A')),
  },
  {
    name: 'typing in a reply',
    routeName: 'Thread',
    openScreen: openThread,
    performAction: () => typeCharacter('Write a reply'),
  },
  {
    name: 'typing in search',
    routeName: 'Sheets',
    openScreen: () => selectTab('Sheets'),
    performAction: () => typeCharacter('Search a medicine or theme'),
    // The first character mounts the Clear search button.
    newSvgCount: 1,
  },
  {
    name: 'typing in the editor',
    routeName: 'QuestionEditor',
    role: 'trainer',
    openScreen: openQuestionEditor,
    performAction: () => typeCharacter('Question 1'),
  },
];

export const LARGE_LISTS = [
  {
    name: 'themes',
    rowCount: 500,
    rowPattern: /^Theme \d+$/,
    lastRowText: 'Theme 499',
    openScreen: () => selectTab('Quizzes'),
  },
  {
    name: 'replies',
    rowCount: 1000,
    rowPattern: /^Reply \d+$/,
    lastRowText: 'Reply 999',
    openScreen: openThread,
  },
  {
    name: 'attempts',
    rowCount: 1000,
    rowPattern: /^Theme \d+$/,
    lastRowText: 'Theme 0',
    openScreen: () => selectTab('Progress'),
  },
];
