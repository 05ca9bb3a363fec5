import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { Quiz } from '../../shared/api/generated/api.schemas';
import { useSubscriberNavigation } from '../account/useSubscriberNavigation';
import { useAppSelector } from '../store/hooks';
import { isUnsent } from './answerQueueSlice';

export type QuizAction = 'locked' | 'start' | 'resume' | 'retake';

type QuizEntry = { action: QuizAction; openQuiz: () => void };

/** What tapping a quiz does, taking into account answers that the server has not received. */
export function useQuizEntry(quiz: Quiz): QuizEntry {
  const navigation = useNavigation();
  const { isLocked, openRoute } = useSubscriberNavigation();
  // `sending` is left out, so that an ordinary answer does not render the quiz list again.
  const delayedAttempt = useAppSelector((state) => {
    const attempt = Object.values(state.answerQueue).find(
      (queued) => queued.quizId === quiz.id && isUnsent(queued) && queued.status !== 'sending',
    );
    return attempt && { id: attempt.id, isComplete: attempt.isComplete };
  }, shallowEqual);

  const selectAction = (): QuizAction => {
    if (isLocked) {
      return 'locked';
    }
    if (delayedAttempt || quiz.openAnswerCount !== null) {
      return 'resume';
    }
    return quiz.bestScore === null ? 'start' : 'retake';
  };

  const openQuiz = (): void => {
    if (delayedAttempt?.isComplete && !isLocked) {
      navigation.navigate('Result', { attemptId: delayedAttempt.id });
    } else {
      openRoute('QuizPlayer', { quizId: quiz.id });
    }
  };

  return { action: selectAction(), openQuiz };
}
