import { createAccount, launchApp } from './support/accounts';
import { getText, pressButton, selectTab } from './support/actions';
import { answerQuestions, completeQuizThroughApi } from './support/quiz';
import { expect, test } from './support/test';
import { buildQuestions, createTheme } from './support/themes';

/** Opens Progress after one attempt per entry of `correctCounts` at a new quiz. */
async function openProgress(page, questionCount, correctCounts) {
  const theme = await createTheme(page, { synthesis: buildQuestions(questionCount) });
  const account = await createAccount(page);
  for (const correctCount of correctCounts) {
    await completeQuizThroughApi(account, theme, correctCount);
  }
  await launchApp(page, account);
  await selectTab(page, 'Progress');
  return theme;
}

test('a score of 70 validates nothing, and a retake scoring 80 validates the quiz @acceptance-06', async ({
  page,
}) => {
  const theme = await openProgress(page, 10, [7]);
  await expect(page.getByLabel('Quizzes validated: 0.')).toBeVisible();

  await pressButton(page, /, 70 out of 100$/);
  await pressButton(page, 'Retake');
  await answerQuestions(page, theme.synthesis, [...Array(8).fill(true), false, false]);
  await expect(getText(page, 'Quiz validated')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(page.getByLabel('Quizzes validated: 1.')).toBeVisible();
});

test('a first score of 50 and a retake of 75 give an improvement rate of 50% @acceptance-07', async ({
  page,
}) => {
  await openProgress(page, 4, [2, 3]);

  await expect(page.getByLabel('Improvement rate')).toContainText('50%');
});

test('touching a point of the chart shows its score', async ({ page }) => {
  await openProgress(page, 4, [2, 1, 3]);

  await page.getByRole('img', { name: /^Chart of 3 scores/ }).tap();

  await expect(getText(page, '25/100')).toBeVisible();
});
