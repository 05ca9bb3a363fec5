import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '../../shared/api/ApiError';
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
import { cacheAnswer, cacheAttempt } from './attemptQueries';

type QueueDependencies = { store: AppStore; storage: UserStorage; queryClient: QueryClient };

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
  const { store, storage } = dependencies;
  flushingAttemptIds.add(id);
  try {
    let attempt = store.getState().answerQueue[id];
    while (attempt?.status === 'sending' || attempt?.status === 'delayed') {
      // An answer reaches the phone's storage before it reaches the network.
      await storage.waitForWrites();
      await sendNextRequest(dependencies, attempt);
      attempt = store.getState().answerQueue[id];
    }
  } catch (error) {
    store.dispatch(queueStatusChanged({ id, status: classifyFailure(error) }));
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

function classifyFailure(error: unknown): QueueStatus {
  if (hasErrorCode(error, 'subscription_required')) {
    return 'locked';
  }
  return isTransientError(error) ? 'delayed' : 'refused';
}
