import { createAccount, launchApp, launchWithAccount } from '../support/accounts';
import { getButton, getText, pressButton, scrollToElement } from '../support/actions';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { answerQuestion, answerQuestions, completeQuizThroughApi } from '../support/quiz';
import {
  getRevisionRow,
  listOnlyTheme,
  openRevisionNotice,
  reviseDose,
  reviseDoseDuringAttempt,
} from '../support/revisions';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';
import { createTheme, CURRENT_THEME, reviseTheme, SEED_THEMES } from '../support/themes';

const REPETITION_CARD = /^Review your mistakes/;
const REVISED_SEED_THEME = SEED_THEMES[3];

test('revision notice of the seeded theme, after a lapse', async ({ page }) => {
  // Leaves the seeded account's notice unread.
  await stallRequests(page, '/revisions/*/read');
  await launchWithAccount(page, { email: 'lapsed@posolo.test' });
  await getButton(page, REPETITION_CARD).waitFor();
  await captureScreen(page, 'repetition-card-locked');
  await scrollToElement(page, getRevisionRow(page, REVISED_SEED_THEME));
  await captureScreen(page, 'revision-chip');
  await openRevisionNotice(page, REVISED_SEED_THEME);
  await getText(page, 'New').waitFor();
  await captureScreen(page, 'revision-notice');
});

test('revision notice, two revisions and a removed question', async ({ page }) => {
  const theme = await createTheme(page);
  const account = await createAccount(page);
  await completeQuizThroughApi(account, theme, 2);
  await reviseTheme(page, theme, 'The sheet now covers renal impairment.');
  await reviseDose(page, theme);
  await listOnlyTheme(page, theme);
  await launchApp(page, account);
  await getButton(page, REPETITION_CARD).waitFor();
  await captureScreen(page, 'revision-newest-theme');
  await openRevisionNotice(page, theme);
  await getText(page, 'Current answer').waitFor();
  await captureScreen(page, 'revision-notice-removed');
});

test('revision notice, loading, failed and empty', async ({ page }) => {
  await stallRequests(page, '/themes/*/revisions');
  await launchWithAccount(page, { email: 'learner@posolo.test' });
  await openRevisionNotice(page, REVISED_SEED_THEME);
  await captureScreen(page, 'revision-loading');
  await failRequests(page, '/themes/*/revisions');
  await page.reload();
  await openRevisionNotice(page, REVISED_SEED_THEME);
  await captureScreen(page, 'revision-error');
  await mockResponse(page, '/themes/*/revisions', { revisions: [], changedQuestions: [] });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'revision-empty');
});

test('outdated answer in the player and in answer review', async ({ page }) => {
  const theme = await reviseDoseDuringAttempt(page);
  await answerQuestion(page, theme.synthesis, false);
  await captureScreen(page, 'revision-player');
  await pressButton(page, 'See result');
  await pressButton(page, /Review your answers/);
  await captureScreen(page, 'revision-answer-review');
});

test('spaced repetition', async ({ page }) => {
  const account = await createAccount(page);
  await completeQuizThroughApi(account, CURRENT_THEME, 3);
  await account.callApi('POST', '/dev/repetition/advance', { days: 1 });
  await launchApp(page, account);
  await pressButton(page, REPETITION_CARD);
  await answerQuestion(page, CURRENT_THEME.synthesis, false);
  await captureScreen(page, 'repetition-feedback');
  await pressButton(page, 'Next question');
  await answerQuestions(page, CURRENT_THEME.synthesis, [true]);
  await answerQuestion(page, CURRENT_THEME.synthesis, true);
  await pressButton(page, 'Finish review');
  await captureScreen(page, 'repetition-result');
});

test('spaced repetition, more than one batch', async ({ page }) => {
  const account = await createAccount(page);
  const themes = SEED_THEMES.slice(0, 2);
  const questions = themes.flatMap(({ synthesis }) => synthesis);
  for (const theme of themes) {
    await completeQuizThroughApi(account, theme, 0);
  }
  await account.callApi('POST', '/dev/repetition/advance', { days: 1 });
  await launchApp(page, account);
  await pressButton(page, REPETITION_CARD);
  await answerQuestions(page, questions, Array(9).fill(true));
  await answerQuestion(page, questions, true);
  await pressButton(page, 'Finish review');
  await captureScreen(page, 'repetition-more-due');
  await pressButton(page, 'Review more');
  await getText(page, `Question 1 of ${questions.length - 10}`).waitFor();
  await captureScreen(page, 'repetition-question');
});

test('spaced repetition, changed answer, loading, empty and offline', async ({ page }) => {
  await launchWithAccount(page, { email: 'learner@posolo.test' });
  await pressButton(page, REPETITION_CARD);
  await getButton(page, 'Validate').waitFor();
  await captureScreen(page, 'repetition-changed');
  const arrangements = {
    loading: () => stallRequests(page, '/repetition/batch'),
    empty: () => mockResponse(page, '/repetition/batch', { items: [] }),
    offline: () => goOffline(page),
  };
  for (const [state, arrangeState] of Object.entries(arrangements)) {
    await pressButton(page, 'Close');
    await arrangeState();
    await pressButton(page, REPETITION_CARD);
    await captureScreen(page, `repetition-${state}`);
  }
});
