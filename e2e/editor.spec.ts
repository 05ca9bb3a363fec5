import { randomInt } from 'node:crypto';

import { createAccount, launchWithAccount } from './support/accounts';
import { getButton, getText, pressButton, selectTab } from './support/actions';
import {
  formatAiken,
  getField,
  launchEditor,
  openContent,
  openThemeEditor,
  saveSheetThroughApi,
} from './support/editor';
import { goOffline, goOnline } from './support/network';
import { answerQuestions, openQuiz } from './support/quiz';
import { expect, test } from './support/test';
import { buildQuestions, createTheme, getThemeId } from './support/themes';

const CLINICAL_TEXT = 'CrCl <30 mL/min: 5*2 mg then 3*4 mg';

/** Fixture themes take consecutive weeks before the sample ones, and never reach this far back. */
const YEARS_BEFORE_FIXTURES = 5;

async function createThemeInPastWeek(page, title) {
  await pressButton(page, 'New theme');
  await getField(page, 'Title').fill(title);
  for (let year = 0; year < YEARS_BEFORE_FIXTURES; year++) {
    await pressButton(page, 'Previous year');
  }
  await page.getByRole('radio', { name: /Free/ }).first().click();
  await pressButton(page, 'Create theme');
}

async function approveAndGoBack(page) {
  await page.getByRole('switch', { name: /Committee approval/ }).click();
  await expect(getText(page, /^Recorded by Dr Okafor/)).toBeVisible();
  await pressButton(page, 'Back');
}

async function importQuiz(page, quizName, questions) {
  await pressButton(page, `${quizName} has no questions Open`);
  await pressButton(page, 'Paste');
  await getField(page, 'Questions in Aiken format').fill(formatAiken(questions));
  await pressButton(page, 'Check questions');
  await pressButton(page, 'Add to quiz');
  await approveAndGoBack(page);
}

async function writeSheet(page) {
  await pressButton(page, /^Summary sheet has no text/);
  await getField(page, 'Sheet text').fill(CLINICAL_TEXT);
  await selectTab(page, 'References');
  await pressButton(page, 'Add reference');
  await getField(page, 'Citation').fill('Sample citation');
  await getField(page, 'Source').fill('Drug database');
  await selectTab(page, 'Preview');
  await approveAndGoBack(page);
}

test(
  'a trainer imports, approves and publishes a week that a learner takes',
  { tag: '@publishing' },
  async ({ page, secondPage }) => {
    const theme = { title: `Imported theme ${randomInt(100_000, 1_000_000)}` };
    const questions = buildQuestions(2);
    await launchEditor(page);
    await createThemeInPastWeek(page, theme.title);
    await importQuiz(page, 'Synthesis quiz', questions);
    await importQuiz(page, 'Practical quiz', buildQuestions(1));
    await expect(getButton(page, 'Publish')).toBeDisabled();
    await writeSheet(page);

    await pressButton(page, 'Publish');
    await pressButton(page, 'Publish now');
    await expect(getButton(page, 'Withdraw from learners')).toBeVisible();

    await launchWithAccount(secondPage);
    await openQuiz(secondPage, theme);
    await answerQuestions(secondPage, questions, [true, true]);
    await expect(getText(secondPage, 'Quiz validated')).toBeVisible();
    await pressButton(secondPage, 'Open sheet');
    await expect(getText(secondPage, CLINICAL_TEXT)).toBeVisible();
  },
);

test('text typed offline survives a restart and another trainer’s edit', async ({ page }) => {
  const theme = await createTheme(page);
  const otherTrainer = await createAccount(page, { role: 'trainer' });
  await launchEditor(page);
  await openThemeEditor(page, theme);
  await pressButton(page, /^Summary sheet 1 reference/);
  await goOffline(page);
  await getField(page, 'Sheet text').fill('My text');
  await expect(getText(page, 'Not saved').first()).toBeVisible();
  await pressButton(page, 'Back');
  await saveSheetThroughApi(otherTrainer, getThemeId(theme), 'Their text');

  await page.reload();
  await goOnline(page);
  await openContent(page);
  await openThemeEditor(page, theme);
  await pressButton(page, 'Compare and choose');
  await pressButton(page, 'Keep my version');

  await expect(getText(page, 'Saved')).toBeVisible();
  const { contents } = await otherTrainer.callApi('GET', `/staff/themes/${getThemeId(theme)}`);
  expect(contents.sheet.bodyMarkdown).toBe('My text');
});

test('a preview is scored and records no attempt', async ({ page }) => {
  const theme = await createTheme(page);
  const trainer = await launchEditor(page);
  await openThemeEditor(page, theme);

  await pressButton(page, 'Preview');
  await pressButton(page.getByRole('dialog'), /^Synthesis quiz/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await answerQuestions(page, theme.synthesis, [true, false]);

  await expect(getText(page, 'A learner would score 50/100')).toBeVisible();
  const { quizzes } = await trainer.callApi('GET', `/themes/${getThemeId(theme)}`);
  expect(quizzes[0]).toMatchObject({ attemptCount: 0, openAnswerCount: null });
});
