import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildAnswer, buildAttempt } from '../../../test/quizFixtures';
import { createTestContext } from '../../../test/testContext';
import { deviceStorage } from '../../shared/storage/deviceStorage';
import { persistUserState } from '../store/persistUserState';
import { answersQueued } from './answerQueueSlice';
import { cacheAttempt, findCachedOpenAttempt } from './attemptQueries';
import { flushAnswerQueue } from './flushAnswerQueue';

function enqueueAnswers({ store }, questionIds, overrides = {}) {
  const answers = questionIds.map((questionId) => ({ questionId, optionIds: [`${questionId}-a`] }));
  store.dispatch(
    answersQueued({
      id: 'attempt',
      quizId: 'quiz',
      themeTitle: 'Statins',
      answers,
      isComplete: false,
      ...overrides,
    }),
  );
}

function mockAcceptedRequests() {
  apiMock.onPost(/answers$/).reply(({ data }) => [200, buildAnswer(JSON.parse(data).questionId)]);
  apiMock.onPost(/finish$/).reply(200, buildAttempt());
}

const listSentRequests = () =>
  apiMock.history.post.map(({ data }) => (data ? JSON.parse(data).questionId : 'finish'));

it('sends answers in order, followed by the finish', async () => {
  const context = await createTestContext();
  mockAcceptedRequests();
  enqueueAnswers(context, ['q1', 'q2'], { isComplete: true });

  await flushAnswerQueue(context);

  expect(listSentRequests()).toEqual(['q1', 'q2', 'finish']);
});

it('sends an answer once when it is queued and flushed twice', async () => {
  const context = await createTestContext();
  mockAcceptedRequests();
  enqueueAnswers(context, ['q1']);
  enqueueAnswers(context, ['q1']);

  await Promise.all([flushAnswerQueue(context), flushAnswerQueue(context)]);

  expect(listSentRequests()).toEqual(['q1']);
});

it('writes an answer to storage before sending it', async () => {
  const context = await createTestContext();
  await persistUserState(context.store, context.storage);
  const events = [];
  jest.spyOn(deviceStorage, 'setItem').mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    events.push('stored');
  });
  apiMock.onPost(/answers$/).reply(() => {
    events.push('sent');
    return [200, buildAnswer('q1')];
  });
  enqueueAnswers(context, ['q1']);

  await flushAnswerQueue(context);

  expect(events).toEqual(['stored', 'sent']);
});

it.each([
  ['a timeout', 'delayed', (handler) => handler.timeout()],
  [
    'a server error',
    'delayed',
    (handler) => handler.reply(503, buildErrorBody('service_unavailable')),
  ],
  [
    'a gateway’s own error code',
    'delayed',
    (handler) => handler.reply(502, buildErrorBody('BAD_GATEWAY')),
  ],
  [
    'a lapsed subscription',
    'locked',
    (handler) => handler.reply(403, buildErrorBody('subscription_required')),
  ],
  ['a discarded attempt', 'refused', (handler) => handler.reply(404, buildErrorBody('not_found'))],
])('after %s, keeps the answer with the status %s', async (_name, status, mockFailure) => {
  const context = await createTestContext();
  mockFailure(apiMock.onPost(/answers$/));
  enqueueAnswers(context, ['q1']);

  await flushAnswerQueue(context);

  expect(context.store.getState().answerQueue.attempt).toMatchObject({
    status,
    answers: [{ questionId: 'q1' }],
  });
});

it('finishes one attempt although another is refused', async () => {
  const context = await createTestContext();
  apiMock.onPost('/attempts/discarded/answers').reply(404, buildErrorBody('not_found'));
  mockAcceptedRequests();
  enqueueAnswers(context, ['q9'], { id: 'discarded' });
  enqueueAnswers(context, ['q1'], { isComplete: true });

  await flushAnswerQueue(context);

  expect(context.store.getState().answerQueue.attempt.status).toBe('finished');
});

it('shows the stored answer when another device answered first', async () => {
  const context = await createTestContext();
  const storedAttempt = buildAttempt({ answers: [buildAnswer('q1')] });
  await cacheAttempt(context.queryClient, buildAttempt());
  apiMock.onPost(/answers$/).reply(409, buildErrorBody('answer_conflict'));
  apiMock.onGet('/attempts/attempt').reply(200, storedAttempt);
  enqueueAnswers(context, ['q1']);

  await flushAnswerQueue(context);

  expect(context.queryClient.getQueryData(['attempts', 'attempt'])).toEqual(storedAttempt);
});

it('does not resume a refused attempt from the cache', async () => {
  const context = await createTestContext();
  await cacheAttempt(context.queryClient, buildAttempt());
  apiMock.onPost(/answers$/).reply(404, buildErrorBody('not_found'));
  enqueueAnswers(context, ['q1']);

  await flushAnswerQueue(context);

  expect(findCachedOpenAttempt(context.queryClient, 'quiz')).toBeUndefined();
});
