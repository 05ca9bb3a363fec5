import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import { attemptDequeued } from '../../features/attempts/answerQueueSlice';
import { EmptyState } from '../../shared/ui/EmptyState';

export const DiscardedAttempt = ({
  attemptId,
  quizId,
}: {
  attemptId: string;
  quizId: string;
}): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { openRoute } = useSubscriberNavigation();

  const restartQuiz = (): void => {
    dispatch(attemptDequeued(attemptId));
    openRoute('QuizPlayer', { quizId }, 'replace');
  };

  return (
    <EmptyState
      icon={TimerOff}
      hue="orange"
      title={t('quiz.player.discardedTitle')}
      message={t('quiz.player.discardedMessage')}
      action={{ label: t('quiz.player.startAgain'), onPress: restartQuiz }}
    />
  );
};
