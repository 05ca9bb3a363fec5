import { getText, pressButton, scrollToElement } from './actions';
import { expect } from './test';
import { getThemeId } from './themes';

export const getQuizCard = (page, theme) =>
  page.getByRole('button', { name: `Synthesis quiz, ${theme.title}` });

export async function openQuiz(page, theme) {
  await scrollToElement(page, getQuizCard(page, theme));
  await getQuizCard(page, theme).click();
}

export const getOption = (page, question, option) =>
  page
    .getByRole(question.multiple ? 'checkbox' : 'radio')
    .filter({ has: page.getByText(option.text, { exact: true }) });

/** Finds which of `questions` the player is showing. */
export async function readQuestion(page, questions) {
  await expect(getText(page, /^Select (one answer|all that apply)$/)).toBeVisible();
  const stem = await page.getByRole('heading').last().textContent();
  return questions.find((question) => question.stem === stem);
}

export function pickOptions(question, isCorrect) {
  return isCorrect
    ? question.options.filter(({ correct }) => correct)
    : [question.options.find(({ correct }) => !correct)];
}

export async function answerQuestion(page, questions, isCorrect) {
  const question = await readQuestion(page, questions);
  for (const option of pickOptions(question, isCorrect)) {
    await getOption(page, question, option).click();
  }
  await pressButton(page, 'Validate');
  return question;
}

/** Answers one question per entry of `outcomes`, and moves past its feedback. */
export async function answerQuestions(page, questions, outcomes) {
  for (const isCorrect of outcomes) {
    await answerQuestion(page, questions, isCorrect);
    await pressButton(page, /^(Next question|See result)$/);
  }
}

/** Finishes a theme's synthesis quiz through the API, with `correctCount` correct answers. */
export async function completeQuizThroughApi(account, theme, correctCount) {
  const { quizzes } = await account.callApi('GET', `/themes/${getThemeId(theme)}`);
  const attempt = await account.callApi('POST', '/attempts', { quizId: quizzes[0].id });
  for (const [index, { id: questionId, stem, options }] of attempt.questions.entries()) {
    const question = theme.synthesis.find((candidate) => candidate.stem === stem);
    const texts = pickOptions(question, index < correctCount).map(({ text }) => text);
    const optionIds = options.filter(({ text }) => texts.includes(text)).map(({ id }) => id);
    await account.callApi('POST', `/attempts/${attempt.id}/answers`, { questionId, optionIds });
  }
  return account.callApi('POST', `/attempts/${attempt.id}/finish`);
}
