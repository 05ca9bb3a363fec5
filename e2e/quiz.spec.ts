import { createAccount, launchWithAccount, PASSWORD } from './support/accounts';
import { getText, pressButton } from './support/actions';
import {
  answerQuestion,
  answerQuestions,
  completeQuizThroughApi,
  getOption,
  getQuizCard,
  openQuiz,
  pickOptions,
} from './support/quiz';
import { expect, test } from './support/test';
import { createTheme, CURRENT_THEME } from './support/themes';

const QUESTIONS = CURRENT_THEME.synthesis;

test('a subscriber signs in, takes a quiz and sees the result among peers', async ({ page }) => {
  const { email } = await createAccount(page);
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Sign in');

  await openQuiz(page, CURRENT_THEME);
  await answerQuestions(page, QUESTIONS, [false, true, true, true, true, true]);

  await expect(page.getByRole('img', { name: /best scores. Yours is 83/ })).toBeVisible();
});

test(
  'a wrong answer shows the correct option, the explanation and a score of 0',
  { tag: '@acceptance-05' },
  async ({ page }) => {
    await launchWithAccount(page);
    await openQuiz(page, CURRENT_THEME);

    const question = await answerQuestion(page, QUESTIONS, false);

    const [correctOption] = pickOptions(question, true);
    await expect(getOption(page, question, correctOption)).toContainText('Missed');
    await expect(getText(page, question.explanation)).toBeVisible();
    await expect(page.getByLabel('Score so far')).toHaveText('0/100');
  },
);

test(
  'the fourth learner sees a notice instead of the histogram',
  { tag: '@acceptance-08' },
  async ({ page }) => {
    const theme = await createTheme(page);
    for (const correctCount of [0, 1, 2]) {
      await completeQuizThroughApi(await createAccount(page), theme, correctCount);
    }
    await launchWithAccount(page);
    await openQuiz(page, theme);
    const statisticsResponse = page.waitForResponse('**/stats', { timeout: 0 });

    await answerQuestions(
      page,
      theme.synthesis,
      theme.synthesis.map(() => true),
    );

    expect(await (await statisticsResponse).json()).toMatchObject({ learnerCount: 4 });
    await expect(getText(page, 'Not enough learners yet')).toBeVisible();
    await expect(page.getByRole('img', { name: /best scores/ })).toHaveCount(0);
  },
);

test('an interrupted quiz resumes at the next question', async ({ page }) => {
  await launchWithAccount(page);
  await openQuiz(page, CURRENT_THEME);
  await answerQuestions(page, QUESTIONS, [true, true]);
  await pressButton(page, 'Close');
  await expect(getQuizCard(page, CURRENT_THEME)).toContainText('2 of 6 done');

  await openQuiz(page, CURRENT_THEME);

  await expect(getText(page, 'Question 3 of 6')).toBeVisible();
});

test('a better retake validates the quiz card', async ({ page }) => {
  await launchWithAccount(page);
  await openQuiz(page, CURRENT_THEME);
  await answerQuestions(page, QUESTIONS, Array(6).fill(false));

  await pressButton(page, 'Retake');
  await answerQuestions(page, QUESTIONS, Array(6).fill(true));
  await expect(getText(page, 'New best, up 100 points')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(getQuizCard(page, CURRENT_THEME)).toContainText('Validated');
});
