import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttemptQuery, useCachedOpenAttemptId } from '../../features/attempts/attemptQueries';
import { useQueueStatus } from '../../features/attempts/useAttemptProgress';
import { useAttemptStart } from '../../features/attempts/useAttemptStart';
import { getVisibleData } from '../../shared/api/queries';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { ScreenProps } from '../../shared/navigation/routes';
import { ErrorState } from '../../shared/ui/ErrorState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { AttemptPlayer } from '../../widgets/quiz/AttemptPlayer';
import { DiscardedAttempt } from '../../widgets/quiz/DiscardedAttempt';
import { QuestionSkeleton } from '../../widgets/quiz/QuestionSkeleton';

export const QuizPlayerScreen = ({
  navigation,
  route,
}: ScreenProps<'QuizPlayer'>): ReactElement => {
  const { t } = useTranslation();
  const { quizId } = route.params;
  const { data: startedAttemptId, error, mutate: retryStart } = useAttemptStart(quizId);
  const cachedAttemptId = useCachedOpenAttemptId(quizId);
  const attemptId = startedAttemptId ?? cachedAttemptId;
  const isOnline = useIsOnline();

  if (attemptId !== undefined && !error) {
    return (
      <StartedAttempt
        key={attemptId}
        attemptId={attemptId}
        quizId={quizId}
        onComplete={() => navigation.replace('Result', { attemptId })}
      />
    );
  }
  return (
    <Screen>
      <NavigationBar dismissKind="close" />
      <ScrollContent>
        {error ? (
          <ErrorState
            title={t(isOnline ? 'quiz.player.startFailed' : 'quiz.player.offlineTitle')}
            error={error}
            onRetry={retryStart}
          />
        ) : (
          <QuestionSkeleton />
        )}
      </ScrollContent>
    </Screen>
  );
};

type StartedAttemptProps = { attemptId: string; quizId: string; onComplete: () => void };

const StartedAttempt = ({ attemptId, quizId, onComplete }: StartedAttemptProps): ReactElement => {
  const attempt = getVisibleData(useAttemptQuery(attemptId));
  const isRefused = useQueueStatus(attemptId) === 'refused';

  if (attempt && !attempt.withdrawn && !isRefused) {
    return (
      <Screen>
        <AttemptPlayer attempt={attempt} onComplete={onComplete} />
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationBar dismissKind="close" />
      <ScrollContent>
        <DiscardedAttempt attemptId={attemptId} quizId={quizId} />
      </ScrollContent>
    </Screen>
  );
};
