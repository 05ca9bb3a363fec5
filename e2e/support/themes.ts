import { createHash, randomInt } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { expect } from './test';

const THEMES_DIRECTORY = 'dev/seed/themes';

/** The published sample themes with their answer keys, newest first. */
export const SEED_THEMES = readdirSync(THEMES_DIRECTORY)
  .filter((name) => /^\d/.test(name))
  .map((name) => JSON.parse(readFileSync(`${THEMES_DIRECTORY}/${name}/theme.json`, 'utf8')));

export const [CURRENT_THEME] = SEED_THEMES;

/** The development server derives the id of a sample or fixture theme from its title. */
export const getThemeId = ({ title }) => createHash('md5').update(title).digest('hex');

export const buildQuestions = (count) =>
  Array.from({ length: count }, (_, index) => ({
    stem: `Sample stem ${index + 1}`,
    multiple: false,
    points: 1,
    explanation: `Sample explanation ${index + 1}`,
    options: [
      { text: '5 mg', correct: true },
      { text: '50 mg', correct: false },
    ],
  }));

/** Publishes a theme of the test's own, in the week before the oldest theme. */
export async function createTheme(page, overrides = {}) {
  const theme = {
    title: `Sample theme ${randomInt(100_000, 1_000_000)}`,
    category: 'drugClass',
    synthesis: buildQuestions(2),
    practical: buildQuestions(1),
    sheet: 'Sample sheet text.',
    bibliography: [{ citation: 'Sample citation', sourceLabel: 'Drug database' }],
    ...overrides,
  };
  await expect(await page.request.post('/api/dev/themes', { data: theme })).toBeOK();
  return theme;
}

/** Publishes `theme` as the next version. Questions and options keep their keys by index. */
export async function reviseTheme(page, theme, changeNote) {
  const data = { ...theme, changeNote };
  await expect(await page.request.put(`/api/dev/themes/${getThemeId(theme)}`, { data })).toBeOK();
}
