import { launchApp } from './support/accounts';
import { getText, pressButton } from './support/actions';
import { answerQuestion } from './support/quiz';
import {
  CHANGE_NOTE,
  getRevisionRow,
  listOnlyTheme,
  reviseDoseDuringAttempt,
  setUpRevisedDose,
} from './support/revisions';
import { expect, test } from './support/test';

test(
  'a learner reads what changed, which clears the Updated chip',
  { tag: '@revision-notice' },
  async ({ page }) => {
    const { account, theme } = await setUpRevisedDose(page);
    await listOnlyTheme(page, theme);
    await launchApp(page, account);
    const revisionRow = getRevisionRow(page, theme);

    await revisionRow.getByText('Updated').click();

    await expect(getText(page, CHANGE_NOTE)).toBeVisible();
    await expect(getText(page, /^Earlier answer\s*5 mg$/)).toBeVisible();
    await expect(getText(page, /^Current answer\s*2\.5 mg$/)).toBeVisible();
    await pressButton(page, 'Back');
    await expect(revisionRow).not.toContainText('Updated');
  },
);

test(
  'feedback gives the current answer after a revision during the attempt',
  { tag: '@revision-notice' },
  async ({ page }) => {
    const theme = await reviseDoseDuringAttempt(page);

    await answerQuestion(page, theme.synthesis, true);

    await expect(getText(page, 'Outdated answer')).toBeVisible();
    await expect(getText(page, /^Current answer\s*2\.5 mg$/)).toBeVisible();
  },
);
