import { createAccount, launchApp } from './support/accounts';
import { getButton, getText, pressButton } from './support/actions';
import { answerQuestion, completeQuizThroughApi } from './support/quiz';
import { setUpRevisedDose } from './support/revisions';
import { expect, test } from './support/test';
import { createTheme } from './support/themes';

const getRepetitionCard = (page) => getButton(page, /^Review your mistakes/);

test(
  'a missed question returns the next day, then after three days',
  { tag: '@spaced-repetition' },
  async ({ page }) => {
    const theme = await createTheme(page);
    const account = await createAccount(page);
    await completeQuizThroughApi(account, theme, 1);
    await account.callApi('POST', '/dev/repetition/advance', { days: 1 });
    await launchApp(page, account);

    await getRepetitionCard(page).getByText('1 question due').click();
    await answerQuestion(page, theme.synthesis, true);
    await pressButton(page, 'Finish review');

    await expect(getText(page, 'Right · Back in 3 days')).toBeVisible();
    await pressButton(page, 'Done');
    await expect(getText(page, 'Earlier weeks')).toBeVisible();
    await expect(getRepetitionCard(page)).toHaveCount(0);
  },
);

test(
  'a question whose answer changed is due immediately',
  { tag: '@spaced-repetition' },
  async ({ page }) => {
    const { account, theme } = await setUpRevisedDose(page);
    await launchApp(page, account);

    await getRepetitionCard(page).click();
    await answerQuestion(page, theme.synthesis, true);

    await expect(getText(page, 'Revised explanation')).toBeVisible();
  },
);
