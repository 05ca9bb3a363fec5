import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type {
  Attempt,
  AttemptAnswer,
  QuizStatistics,
} from '../../shared/api/generated/api.schemas';
import { getAttempt, getQuizStatistics } from '../../shared/api/generated/attempts';
import { hasUnexpiredData } from '../../shared/api/queryClient';

const ATTEMPTS_QUERY_KEY = ['attempts'];

/** The server discards an open attempt after one idle day. */
const ATTEMPT_META = { persistDays: 1 };

export function useAttemptQuery(attemptId: string): UseQueryResult<Attempt> {
  return useQuery({
    queryKey: [...ATTEMPTS_QUERY_KEY, attemptId],
    queryFn: () => getAttempt(attemptId),
    meta: ATTEMPT_META,
  });
}

export function useQuizStatisticsQuery(quizId: string): UseQueryResult<QuizStatistics> {
  return useQuery({
    queryKey: ['quizStatistics', quizId],
    queryFn: () => getQuizStatistics(quizId),
    meta: { dependsOnAttempts: true },
  });
}

/** The id of the quiz's open attempt, if the cache held one on mount. */
export function useCachedOpenAttemptId(quizId: string): string | undefined {
  const queryClient = useQueryClient();
  const [attemptId] = useState(() => findCachedOpenAttempt(queryClient, quizId)?.id);
  return attemptId;
}

export function findCachedOpenAttempt(
  queryClient: QueryClient,
  quizId: string,
): Attempt | undefined {
  return queryClient
    .getQueriesData<Attempt>({ queryKey: ATTEMPTS_QUERY_KEY, predicate: hasUnexpiredData })
    .map(([, attempt]) => attempt)
    .find((attempt) => attempt?.quizId === quizId && !attempt.result && !attempt.withdrawn);
}

/** Increases with each answer and with the finish. */
function countCompletedSteps({ answers, result }: Attempt): number {
  return answers.length + (result ? 1 : 0);
}

/** Keeps the cached copy if `attempt` is a late response from before its last answer or finish. */
export function cacheAttempt(queryClient: QueryClient, attempt: Attempt): Promise<void> {
  const openAttempt = findCachedOpenAttempt(queryClient, attempt.quizId);
  // A quiz has one open attempt at most.
  if (!attempt.result && openAttempt && openAttempt.id !== attempt.id) {
    removeCachedAttempt(queryClient, openAttempt.id);
  }
  return updateCachedAttempt(queryClient, attempt.id, (cached) =>
    cached && countCompletedSteps(cached) > countCompletedSteps(attempt) && !attempt.withdrawn
      ? cached
      : attempt,
  );
}

export function removeCachedAttempt(queryClient: QueryClient, attemptId: string): void {
  queryClient.removeQueries({ queryKey: [...ATTEMPTS_QUERY_KEY, attemptId] });
}

/** Removes the finished attempts that no screen shows, except those of `keptThemeIds`. */
export function pruneFinishedAttempts(queryClient: QueryClient, keptThemeIds: string[]): void {
  const entries = queryClient.getQueriesData<Attempt>({
    queryKey: ATTEMPTS_QUERY_KEY,
    type: 'inactive',
  });
  for (const [, attempt] of entries) {
    if (attempt?.result && !keptThemeIds.includes(attempt.themeId)) {
      removeCachedAttempt(queryClient, attempt.id);
    }
  }
}

export function cacheAnswer(
  queryClient: QueryClient,
  attemptId: string,
  answer: AttemptAnswer,
): Promise<void> {
  return updateCachedAttempt(queryClient, attemptId, (cached) => {
    if (!cached || cached.answers.some(({ questionId }) => questionId === answer.questionId)) {
      return cached;
    }
    return { ...cached, answers: [...cached.answers, answer] };
  });
}

async function updateCachedAttempt(
  queryClient: QueryClient,
  attemptId: string,
  update: (cached: Attempt | undefined) => Attempt | undefined,
): Promise<void> {
  const queryKey = [...ATTEMPTS_QUERY_KEY, attemptId];
  if (queryClient.getQueryData(queryKey)) {
    // A refetch in progress could overwrite the update with older data.
    await queryClient.cancelQueries({ queryKey });
  }
  // `setQueryData` takes no `meta`, without which a new attempt would not be persisted.
  queryClient.setQueryDefaults(ATTEMPTS_QUERY_KEY, { meta: ATTEMPT_META });
  queryClient.setQueryData(queryKey, update);
}
