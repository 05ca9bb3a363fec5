import { randomUUID } from 'node:crypto';

import { pressButton, selectTab } from './actions';
import { getThemeId } from './themes';

export const TRAINER_ACCOUNT = { role: 'trainer', displayName: 'Alex M.', subscription: undefined };

export const getContactField = (page) => page.getByLabel('Your question or remark');

export async function openAccountRow(page, name) {
  await selectTab(page, 'Account');
  await pressButton(page, name);
}

/** Writes about a theme's synthesis quiz through the API. */
export async function sendMessageThroughApi(learner, theme, body) {
  const { quizzes } = await learner.callApi('GET', `/themes/${getThemeId(theme)}`);
  return learner.callApi('POST', '/messages', { id: randomUUID(), quizId: quizzes[0].id, body });
}

export function sendReplyThroughApi(trainer, { conversationId }, body) {
  const path = `/staff/conversations/${conversationId}/messages`;
  return trainer.callApi('POST', path, { id: randomUUID(), body });
}
