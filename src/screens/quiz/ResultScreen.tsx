import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { attemptDequeued } from '../../features/attempts/answerQueueSlice';
import { useAttemptQuery } from '../../features/attempts/attemptQueries';
import { useAppSelector } from '../../features/store/hooks';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { DiscardedAttempt } from '../../widgets/quiz/DiscardedAttempt';
import { ResultView } from '../../widgets/result/ResultView';

export const ResultScreen = ({ navigation, route }: ScreenProps<'Result'>): ReactElement => {
  const { t } = useTranslation();
  const { attemptId } = route.params;
  const dispatch = useDispatch();
  const { data: attempt, error, refetch } = useAttemptQuery(attemptId);
  const queuedAttempt = useAppSelector((state) => state.answerQueue[attemptId]);
  const queueStatus = queuedAttempt?.status;

  useEffect(() => {
    if (queueStatus === 'finished') {
      dispatch(attemptDequeued(attemptId));
    }
  }, [attemptId, dispatch, queueStatus]);

  if (attempt?.result) {
    return (
      <Screen hasHero>
        <ResultView attempt={attempt} result={attempt.result} />
      </Screen>
    );
  }

  const renderPlaceholder = (): ReactElement => {
    if (queuedAttempt?.status === 'refused') {
      return <DiscardedAttempt attemptId={attemptId} quizId={queuedAttempt.quizId} />;
    }
    if (queueStatus === 'delayed' || queueStatus === 'locked') {
      const renewAction = {
        label: t('quiz.queue.lockedAction'),
        onPress: () => navigation.navigate('Paywall'),
      };
      return (
        <EmptyState
          icon={CloudUpload}
          title={t('quiz.result.pendingTitle')}
          message={t('quiz.result.pendingMessage')}
          action={queueStatus === 'locked' ? renewAction : undefined}
        />
      );
    }
    if (error) {
      return <ErrorState title={t('quiz.result.loadFailed')} error={error} onRetry={refetch} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock height={230} />
        <SkeletonBlock height={250} />
        <SkeletonBlock height={58} />
      </Skeleton>
    );
  };

  return (
    <Screen>
      <NavigationBar dismissKind="close" />
      <ScrollContent>{renderPlaceholder()}</ScrollContent>
    </Screen>
  );
};
