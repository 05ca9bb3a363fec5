import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  Attempt,
  AttemptAnswer,
  QuizStatistics,
} from '../../shared/api/generated/api.schemas';
import { getAttempt, getQuizStatistics } from '../../shared/api/generated/attempts';

export const ATTEMPTS_QUERY_KEY = ['attempts'];

export function useAttemptQuery(attemptId: string): UseQueryResult<Attempt> {
  return useQuery({
    queryKey: [...ATTEMPTS_QUERY_KEY, attemptId],
    queryFn: () => getAttempt(attemptId),
    // The server discards an open attempt after one idle day.
    meta: { persistDays: 1 },
  });
}

export function useQuizStatisticsQuery(quizId: string): UseQueryResult<QuizStatistics> {
  return useQuery({
    queryKey: ['quizStatistics', quizId],
    queryFn: () => getQuizStatistics(quizId),
    meta: { dependsOnAttempts: true },
  });
}

export function findCachedOpenAttempt(
  queryClient: QueryClient,
  quizId: string,
): Attempt | undefined {
  return queryClient
    .getQueriesData<Attempt>({ queryKey: ATTEMPTS_QUERY_KEY })
    .map(([, attempt]) => attempt)
    .reverse()
    .find((attempt) => attempt?.quizId === quizId && attempt.result === null);
}

/** Keeps the cached copy if `attempt` was read before answers that the cache already holds. */
export function cacheAttempt(queryClient: QueryClient, attempt: Attempt): Promise<void> {
  return updateCachedAttempt(queryClient, attempt.id, (cached) =>
    cached && cached.answers.length > attempt.answers.length && !attempt.withdrawn
      ? cached
      : attempt,
  );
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
  queryClient.setQueryData(queryKey, update);
}
