import { launchWithAccount } from '../support/accounts';
import { getButton, getText, pressButton } from '../support/actions';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { answerQuestion, answerQuestions, getQuizCard, openQuiz } from '../support/quiz';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';
import { CURRENT_THEME, SEED_THEMES } from '../support/themes';

const QUESTIONS = CURRENT_THEME.synthesis;

test('quizzes', async ({ page }) => {
  await launchWithAccount(page, { email: 'learner@posolo.test' });
  await getQuizCard(page, CURRENT_THEME).waitFor();
  await captureScreen(page, 'quizzes');
  await goOffline(page);
  await captureScreen(page, 'quizzes-offline');
  await openQuiz(page, CURRENT_THEME);
  await captureScreen(page, 'player-offline');
});

test('quizzes, locked', async ({ page }) => {
  await launchWithAccount(page, { email: 'lapsed@posolo.test' });
  await getQuizCard(page, CURRENT_THEME).waitFor();
  await captureScreen(page, 'quizzes-locked');
});

test('quizzes, loading, failed and empty', async ({ page }) => {
  await stallRequests(page, '/themes');
  await launchWithAccount(page);
  await page.getByRole('tablist').waitFor();
  await captureScreen(page, 'quizzes-loading');
  await failRequests(page, '/themes');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'quizzes-error');
  await mockResponse(page, '/themes', { items: [], nextCursor: null });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'quizzes-empty');
});

test('player, result and answer review', async ({ page }) => {
  await launchWithAccount(page);
  await openQuiz(page, CURRENT_THEME);
  await answerQuestions(page, QUESTIONS, [true, true]);
  await captureScreen(page, 'player-question');
  await answerQuestion(page, QUESTIONS, false);
  await captureScreen(page, 'player-feedback');
  await pressButton(page, 'Next question');
  await answerQuestions(page, QUESTIONS, [true, true, true]);
  await getText(page, /^Among/).waitFor();
  await captureScreen(page, 'result');
  await pressButton(page, /Review your answers/);
  await captureScreen(page, 'answer-review');
});

test('player, loading and long text', async ({ page }) => {
  await launchWithAccount(page);
  await pressButton(page, new RegExp(`Practical quiz, ${CURRENT_THEME.title}`));
  await answerQuestion(page, CURRENT_THEME.practical, true);
  await captureScreen(page, 'player-long-text');
  await pressButton(page, 'Close');
  await stallRequests(page, '/attempts');
  await openQuiz(page, CURRENT_THEME);
  await captureScreen(page, 'player-loading');
});

test('player and result, offline', async ({ page }) => {
  await launchWithAccount(page);
  await openQuiz(page, CURRENT_THEME);
  await answerQuestions(page, QUESTIONS, Array(5).fill(true));
  await goOffline(page);
  await answerQuestion(page, QUESTIONS, true);
  await captureScreen(page, 'player-saved');
  await pressButton(page, 'See result');
  await captureScreen(page, 'result-pending');
});

test('player, discarded attempt', async ({ page }) => {
  await launchWithAccount(page);
  await mockResponse(page, '/attempts/*/answers', { code: 'not_found', message: '' }, 404);
  await openQuiz(page, CURRENT_THEME);
  await answerQuestion(page, QUESTIONS, true);
  await captureScreen(page, 'player-discarded');
});

test('result, few learners', async ({ page }) => {
  const theme = SEED_THEMES.at(-1);
  await launchWithAccount(page);
  await openQuiz(page, theme);
  await answerQuestions(
    page,
    theme.synthesis,
    theme.synthesis.map((_, index) => index < 2),
  );
  await getText(page, 'Not enough learners yet').waitFor();
  await captureScreen(page, 'result-few-learners');
});
