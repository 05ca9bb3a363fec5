import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../shared/api/ApiError';
import { describeError } from '../../shared/api/describeError';
import type { AnswerRequest } from '../../shared/api/generated/api.schemas';
import { finishAttempt, getAttempt, submitAnswer } from '../../shared/api/generated/attempts';
import type { UserStorage } from '../../shared/storage/UserStorage';
import { showToast } from '../../shared/ui/toast';
import type { AppStore } from '../store/store';
import {
  oldestAnswerSent,
  type QueuedAttempt,
  type QueueStatus,
  queueStatusChanged,
} from './answerQueueSlice';
import { cacheAnswer, cacheAttempt, removeCachedAttempt } from './attemptQueries';

type QueueDependencies = { store: AppStore; storage: UserStorage; queryClient: QueryClient };

/** After this long without a response the learner can continue, while the request stays open. */
const SLOW_REQUEST_THRESHOLD_MS = 3000;

const flushingAttemptIds = new Set<string>();

/** Sends each attempt's answers in order, then its finish. One attempt's failure stops no other. */
export async function flushAnswerQueue(dependencies: QueueDependencies): Promise<void> {
  const attemptIds = Object.keys(dependencies.store.getState().answerQueue);
  await Promise.all(
    attemptIds
      .filter((id) => !flushingAttemptIds.has(id))
      .map((id) => flushAttempt(dependencies, id)),
  );
}

async function flushAttempt(dependencies: QueueDependencies, id: string): Promise<void> {
  const { store, storage, queryClient } = dependencies;
  flushingAttemptIds.add(id);
  try {
    let attempt = store.getState().answerQueue[id];
    while (attempt?.status === 'sending' || attempt?.status === 'delayed') {
      // An answer reaches the phone's storage before it reaches the network.
      await storage.waitForWrites();
      const timer = setTimeout(
        () => store.dispatch(queueStatusChanged({ id, status: 'delayed' })),
        SLOW_REQUEST_THRESHOLD_MS,
      );
      await sendNextRequest(dependencies, attempt).finally(() => clearTimeout(timer));
      attempt = store.getState().answerQueue[id];
    }
  } catch (error) {
    const status = classifyFailure(error);
    store.dispatch(queueStatusChanged({ id, status }));
    if (status === 'refused') {
      removeCachedAttempt(queryClient, id);
    }
  } finally {
    flushingAttemptIds.delete(id);
  }
}

async function sendNextRequest(
  { store, queryClient }: QueueDependencies,
  { id, answers: [answer] }: QueuedAttempt,
): Promise<void> {
  if (answer) {
    await sendAnswer(queryClient, id, answer);
    store.dispatch(oldestAnswerSent(id));
  } else {
    await cacheAttempt(queryClient, await finishAttempt(id));
    store.dispatch(queueStatusChanged({ id, status: 'finished' }));
    queryClient.invalidateQueries({ predicate: (query) => query.meta?.dependsOnAttempts === true });
  }
}

async function sendAnswer(
  queryClient: QueryClient,
  attemptId: string,
  answer: AnswerRequest,
): Promise<void> {
  try {
    await cacheAnswer(queryClient, attemptId, await submitAnswer(attemptId, answer));
  } catch (error) {
    if (!hasErrorCode(error, 'answer_conflict')) {
      throw error;
    }
    // Another device answered first, and its answer is final.
    await cacheAttempt(queryClient, await getAttempt(attemptId));
    showToast(describeError(error), 'warning');
  }
}

/** Only a definite refusal gives up on the answers. An unexpected failure is retried. */
function classifyFailure(error: unknown): QueueStatus {
  if (hasErrorCode(error, 'subscription_required')) {
    return 'locked';
  }
  const isRefusal = hasErrorCode(
    error,
    'not_found',
    'validation_failed',
    'invalid_request',
    'attempt_incomplete',
  );
  return isRefusal ? 'refused' : 'delayed';
}
