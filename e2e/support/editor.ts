import { launchWithAccount } from './accounts';
import { getButton, pressButton, scrollToElement, selectTab } from './actions';

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Starts the app as a new trainer and opens the list of themes. */
export async function launchEditor(page) {
  const trainer = await launchWithAccount(page, { role: 'trainer', displayName: 'Dr Okafor' });
  await openContent(page);
  return trainer;
}

export async function openContent(page) {
  await selectTab(page, /^Account/);
  await pressButton(page, 'Content');
}

export async function openThemeEditor(page, { title }) {
  const card = getButton(page, new RegExp(`^${title} Week of`));
  await scrollToElement(page, card);
  await card.click();
}

export function formatAiken(questions) {
  const blocks = questions.map(({ stem, options, explanation }, questionIndex) => {
    const letters = options.map((_, index) => 'ABCDEFGHIJ'[index]);
    return [
      `${questionIndex + 1}. ${stem}`,
      ...options.map(({ text }, index) => `${letters[index]}) ${text}`),
      `ANSWER: ${letters.filter((_, index) => options[index].correct).join(', ')}`,
      `EXPLANATION: ${explanation}`,
    ].join('\n');
  });
  return blocks.join('\n\n');
}

/** Saves a theme's sheet through the API, as another phone would. */
export async function saveSheetThroughApi(trainer, themeId, bodyMarkdown) {
  const { states, contents } = await trainer.callApi('GET', `/staff/themes/${themeId}`);
  await trainer.callApi('PUT', `/staff/themes/${themeId}/sheet`, {
    baseDigest: states.sheet.digest,
    content: { ...contents.sheet, bodyMarkdown },
  });
}
