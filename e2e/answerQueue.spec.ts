import { launchWithAccount } from './support/accounts';
import { getText, pressButton } from './support/actions';
import { goOffline, goOnline } from './support/network';
import { answerQuestion, answerQuestions, openQuiz } from './support/quiz';
import { expect, test } from './support/test';
import { CURRENT_THEME } from './support/themes';

const QUESTIONS = CURRENT_THEME.synthesis;

test.beforeEach(async ({ page }) => {
  await launchWithAccount(page);
  await openQuiz(page, CURRENT_THEME);
  await answerQuestions(page, QUESTIONS, [true, false]);
  await goOffline(page);
});

test('answers given offline survive a restart and yield the score with every explanation', async ({
  page,
}) => {
  await answerQuestions(page, QUESTIONS, [true, true, true, false]);
  await expect(getText(page, 'Your answers are saved')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Answers saved on this phone.')).toBeVisible();
  await goOnline(page);
  await pressButton(page, 'See result');

  await expect(getText(page, '67')).toBeVisible();
  await pressButton(page, /Review your answers/);
  for (const { explanation } of QUESTIONS) {
    await expect(getText(page, explanation)).toBeVisible();
  }
});

test('feedback replaces the saved notice on reconnection', async ({ page }) => {
  const question = await answerQuestion(page, QUESTIONS, true);
  await expect(getText(page, 'Answer saved')).toBeVisible();

  await goOnline(page);

  await expect(getText(page, question.explanation)).toBeVisible();
});

test('an open attempt resumes offline after a restart', async ({ page }) => {
  await answerQuestions(page, QUESTIONS, [true]);

  await page.reload();
  await openQuiz(page, CURRENT_THEME);

  await expect(getText(page, 'Question 4 of 6')).toBeVisible();
});
