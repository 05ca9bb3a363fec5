import { useState } from 'react';

import { hasErrorCode } from '../../shared/api/ApiError';
import type { AnswerRequest, RepetitionAnswer } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { useRepetitionAnswerMutation } from './repetitionQueries';

/** By question id. */
export type BatchAnswers = Record<string, RepetitionAnswer>;

type BatchProgress = {
  /** Equal to the batch's length once it is complete. */
  questionIndex: number;
  answers: BatchAnswers;
  isSubmitting: boolean;
  submitAnswer: (request: AnswerRequest) => void;
  showNextQuestion: () => void;
};

function isSameSelection(leftIds: string[], rightIds: string[]): boolean {
  return leftIds.length === rightIds.length && leftIds.every((id) => rightIds.includes(id));
}

export function useBatchProgress(): BatchProgress {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<BatchAnswers>({});
  const { mutate, isPending } = useRepetitionAnswerMutation();
  const showNextQuestion = (): void => setQuestionIndex(questionIndex + 1);

  const submitAnswer = (request: AnswerRequest): void =>
    mutate(request, {
      onSuccess: (answer) => {
        setAnswers({ ...answers, [request.questionId]: answer });
        if (!isSameSelection(answer.feedback.selectedOptionIds, request.optionIds)) {
          showToast(i18n.t('errors.answer_conflict'), 'warning');
        }
      },
      onError: (error) => {
        if (hasErrorCode(error, 'not_found')) {
          showToast(i18n.t('repetition.skipped'), 'warning');
          showNextQuestion();
        } else {
          showErrorToast(error);
        }
      },
    });

  return { questionIndex, answers, isSubmitting: isPending, submitAnswer, showNextQuestion };
}
