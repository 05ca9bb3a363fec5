import {
  onlineManager,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode, isTransientError } from '../../shared/api/ApiError';
import { startAttempt } from '../../shared/api/generated/attempts';
import { useAccount } from '../account/accountQuery';
import { THEMES_QUERY_KEY } from '../themes/themeQueries';
import { cacheAttempt, findCachedOpenAttempt } from './attemptQueries';

/** Starts or resumes an attempt on mount. The mutation's `data` is the attempt's id. */
export function useAttemptStart(quizId: string): UseMutationResult<string, Error, void> {
  const queryClient = useQueryClient();
  const mutation = useMutation({ mutationFn: () => startOrResumeAttempt(queryClient, quizId) });
  const { mutate, error } = mutation;
  const hasFullAccess = useAccount().access === 'full';

  useEffect(() => {
    mutate();
    // The quiz cards show how many questions the open attempt has answered.
    return () => {
      queryClient.invalidateQueries({ queryKey: THEMES_QUERY_KEY });
    };
  }, [mutate, queryClient]);

  const retryRefusedStart = useEffectEvent(() => {
    if (hasErrorCode(error, 'subscription_required')) {
      mutate();
    }
  });
  useEffect(() => {
    if (hasFullAccess) {
      retryRefusedStart();
    }
  }, [hasFullAccess]);

  return mutation;
}

/** A new attempt needs the server, but an open one resumes from the cache if it is unreachable. */
async function startOrResumeAttempt(queryClient: QueryClient, quizId: string): Promise<string> {
  const cachedAttempt = findCachedOpenAttempt(queryClient, quizId);
  if (cachedAttempt && !onlineManager.isOnline()) {
    return cachedAttempt.id;
  }
  try {
    const attempt = await startAttempt({ quizId });
    await cacheAttempt(queryClient, attempt);
    return attempt.id;
  } catch (error) {
    if (cachedAttempt && isTransientError(error)) {
      return cachedAttempt.id;
    }
    throw error;
  }
}
