import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import type {
  AnswerRequest,
  RepetitionAnswer,
  RepetitionBatch,
  RepetitionSummary,
} from '../../shared/api/generated/api.schemas';
import {
  getRepetitionBatch,
  getRepetitionSummary,
  submitRepetitionAnswer,
} from '../../shared/api/generated/repetition';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';

const SUMMARY_QUERY_KEY = ['repetitionSummary'];

export function useRepetitionSummaryQuery(): UseQueryResult<RepetitionSummary> {
  useRefetchOnFocus(SUMMARY_QUERY_KEY);
  return useQuery({
    queryKey: SUMMARY_QUERY_KEY,
    queryFn: () => getRepetitionSummary(),
    meta: { persistDays: 1, dependsOnAttempts: true },
  });
}

/** Loads a batch of the calling component's own, which stays the same until it unmounts. */
export function useRepetitionBatchQuery(): UseQueryResult<RepetitionBatch> {
  return useQuery({
    queryKey: ['repetitionBatch', useId()],
    queryFn: () => getRepetitionBatch(),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useRepetitionAnswerMutation(): UseMutationResult<
  RepetitionAnswer,
  Error,
  AnswerRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => submitRepetitionAnswer(request),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY_KEY });
    },
  });
}
