import { useDispatch } from 'react-redux';

import type {
  AnswerRequest,
  Attempt,
  AttemptAnswer,
  QuestionPrompt,
} from '../../shared/api/generated/api.schemas';
import { useAppSelector } from '../store/hooks';
import { answersQueued, type QueueStatus } from './answerQueueSlice';
import { useFlushAnswerQueue } from './useAnswerQueueSync';

type QuestionProgress = {
  question: QuestionPrompt;
  /** The answer as the server graded it. */
  answer: AttemptAnswer | undefined;
  /** The selection while it waits in the queue. */
  queuedOptionIds: string[] | undefined;
};

type AttemptProgress = {
  questions: QuestionProgress[];
  /** Queues `answers`, and the finish request once no question is left. */
  enqueueAnswers: (answers: AnswerRequest[]) => void;
};

export function isAnswered({ answer, queuedOptionIds }: QuestionProgress): boolean {
  return answer !== undefined || queuedOptionIds !== undefined;
}

export function useQueueStatus(attemptId: string): QueueStatus | undefined {
  return useAppSelector((state) => state.answerQueue[attemptId]?.status);
}

/** Combines an attempt's graded answers with those still in the queue. */
export function useAttemptProgress(attempt: Attempt): AttemptProgress {
  const { id, quizId, themeTitle } = attempt;
  const dispatch = useDispatch();
  const flushQueue = useFlushAnswerQueue();
  const queuedAnswers = useAppSelector((state) => state.answerQueue[id]?.answers);

  const questions = attempt.questions.map((question) => ({
    question,
    answer: attempt.answers.find(({ questionId }) => questionId === question.id),
    queuedOptionIds: queuedAnswers?.find(({ questionId }) => questionId === question.id)?.optionIds,
  }));

  const enqueueAnswers = (answers: AnswerRequest[]): void => {
    const isComplete = questions.every(
      (progress) =>
        isAnswered(progress) ||
        answers.some(({ questionId }) => questionId === progress.question.id),
    );
    dispatch(answersQueued({ id, quizId, themeTitle, answers, isComplete }));
    flushQueue();
  };

  return { questions, enqueueAnswers };
}
