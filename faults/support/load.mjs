import { randomUUID } from 'node:crypto';

import { callApi } from '../../bench/support/api.mjs';
import { buildId, createToken } from '../../bench/support/dataset.mjs';
import { waitUntil } from '../../bench/support/server.mjs';

const CLIENT_COUNT = 8;
const LEARNERS_PER_CLIENT = 6;

/** Retries after a network error or a 503, as the app does. Any other error fails the test. */
async function postWithRetry(server, token, path, body) {
  let response;
  await waitUntil(async () => {
    try {
      response = await callApi(server, token, 'POST', path, body);
      return true;
    } catch (error) {
      const isNetworkError = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE'].includes(error.code);
      if (isNetworkError || error.message.includes('returned 503')) {
        return false;
      }
      throw error;
    }
  });
  return response;
}

/** One learner requests a mail, then takes quiz 1 and posts a reply after each answer. */
async function simulateLearner(server, userNumber, acknowledged) {
  const sendPost = (path, body) => postWithRetry(server, createToken(userNumber), path, body);

  const email = `user${userNumber}@example.org`;
  await sendPost('/auth/password-reset', { email });
  acknowledged.mailRecipients.push(email);

  const attempt = await sendPost('/attempts', { quizId: buildId(1) });
  for (const [index, { id: questionId, options }] of attempt.questions.entries()) {
    const optionId = options[(userNumber * index) % options.length].id;
    await sendPost(`/attempts/${attempt.id}/answers`, { questionId, optionIds: [optionId] });
    acknowledged.answers.push([attempt.id, questionId, optionId].join('|'));

    const reply = { id: randomUUID(), body: `Load reply ${index} of user ${userNumber}` };
    await sendPost(`/threads/${buildId(1)}/replies`, reply);
    acknowledged.replyBodies.push(reply.body);
  }
  await sendPost(`/attempts/${attempt.id}/finish`);
  acknowledged.attemptIds.push(attempt.id);
}

/** Starts a fixed amount of work. `acknowledged` grows as the server answers with a 2xx. */
export function startLoad(server) {
  const acknowledged = { answers: [], attemptIds: [], replyBodies: [], mailRecipients: [] };
  const clients = Array.from({ length: CLIENT_COUNT }, async (_, clientIndex) => {
    for (let offset = 1; offset <= LEARNERS_PER_CLIENT; offset++) {
      await simulateLearner(server, clientIndex * LEARNERS_PER_CLIENT + offset, acknowledged);
    }
  });
  return { acknowledged, completion: Promise.all(clients) };
}
