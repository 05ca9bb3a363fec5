import { randomUUID } from 'node:crypto';

import { createAccount } from './accounts';
import { getButton, pressButton, scrollToElement, selectTab } from './actions';
import { getThemeId, SEED_THEMES } from './themes';

/** Unlike a theme that a test creates, it is listed without scrolling. */
export const SHARED_THEME = SEED_THEMES[1];

export const createThread = (account, theme, overrides = {}) =>
  account.callApi('POST', '/threads', {
    id: randomUUID(),
    themeId: getThemeId(theme),
    kind: 'question',
    title: 'Renal dosing',
    body: 'Which estimate do you use?',
    identifiesNoPatient: true,
    ...overrides,
  });

/** A thread by Noor L. in `SHARED_THEME`, with a unique title. */
export async function createDiscussion(page) {
  const author = await createAccount(page, { displayName: 'Noor L.' });
  const thread = await createThread(author, SHARED_THEME, { title: `Thread ${randomUUID()}` });
  return { author, thread };
}

export const createReply = (account, thread, body) =>
  account.callApi('POST', `/threads/${thread.id}/replies`, { id: randomUUID(), body });

export async function openThreadList(page, theme) {
  await selectTab(page, 'Discussions');
  const themeRow = getButton(page, new RegExp(`^${theme.title}.* thread`));
  await scrollToElement(page, themeRow);
  await themeRow.click();
}

export const getThreadCard = (page, title) => page.getByRole('button', { name: title });

export async function openThread(page, theme, title) {
  await openThreadList(page, theme);
  await getThreadCard(page, title).click();
}

export const getReplyInput = (page) => page.getByRole('textbox', { name: 'Write a reply' });

export async function sendReply(page, body) {
  await getReplyInput(page).fill(body);
  await pressButton(page, 'Send');
}

/** Selects an option of the only post by `authorName`, or else of the user's only post. */
export async function selectPostOption(page, option, authorName) {
  await pressButton(
    page,
    authorName ? `Options for the post by ${authorName}` : 'Options for your post',
  );
  await pressButton(page.getByRole('dialog'), new RegExp(`^${option}`));
}

/** Presses a button of the confirmation dialog, whose title is a question. */
export const confirmDialog = (page, label) =>
  pressButton(page.getByRole('dialog', { name: /\?$/ }), label);

export async function openReports(page) {
  await selectTab(page, 'Account');
  await pressButton(page, /^Reports/);
}
