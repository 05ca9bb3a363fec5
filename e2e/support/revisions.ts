import { createAccount, launchWithAccount } from './accounts';
import { scrollToElement } from './actions';
import { completeQuizThroughApi, openQuiz, readQuestion } from './quiz';
import { buildQuestions, createTheme, getThemeId, reviseTheme } from './themes';

export const CHANGE_NOTE = 'The starting dose is now 2.5 mg.';

export const getRevisionRow = (page, theme) =>
  page.getByRole('button', { name: new RegExp(`^${theme.title}.*see what changed`) });

export async function openRevisionNotice(page, theme) {
  await scrollToElement(page, getRevisionRow(page, theme));
  await getRevisionRow(page, theme).click();
}

/** Narrows the Quizzes tab to `theme`, which saves scrolling past the themes of other tests. */
export function listOnlyTheme(page, theme) {
  return page.route('**/api/themes', async (route) => {
    const response = await route.fetch({ url: `${route.request().url()}/${getThemeId(theme)}` });
    await route.fulfill({ json: { items: [await response.json()], nextCursor: null } });
  });
}

const createOneQuestionTheme = (page) => createTheme(page, { synthesis: buildQuestions(1) });

/** Changes the answer of a one-question theme from 5 mg to 2.5 mg, and returns the revised theme. */
export async function reviseDose(page, theme) {
  const [question] = theme.synthesis;
  const revisedQuestion = {
    ...question,
    explanation: 'Revised explanation',
    options: question.options.with(0, { text: '2.5 mg', correct: true }),
  };
  const revisedTheme = { ...theme, synthesis: [revisedQuestion] };
  await reviseTheme(page, revisedTheme, CHANGE_NOTE);
  return revisedTheme;
}

/** A subscriber who correctly answered a question whose dose has since changed. */
export async function setUpRevisedDose(page) {
  const theme = await createOneQuestionTheme(page);
  const account = await createAccount(page);
  await completeQuizThroughApi(account, theme, 1);
  return { account, theme: await reviseDose(page, theme) };
}

/** Opens a quiz in the player, then changes its dose. Returns the theme as the player shows it. */
export async function reviseDoseDuringAttempt(page) {
  const theme = await createOneQuestionTheme(page);
  await listOnlyTheme(page, theme);
  await launchWithAccount(page);
  await openQuiz(page, theme);
  await readQuestion(page, theme.synthesis);
  await reviseDose(page, theme);
  return theme;
}
