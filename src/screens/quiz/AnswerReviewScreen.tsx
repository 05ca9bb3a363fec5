import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttemptQuery } from '../../features/attempts/attemptQueries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { QueryView } from '../../shared/ui/QueryView';
import { SavedCopyNotice } from '../../shared/ui/SavedCopyNotice';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { QuestionSkeleton } from '../../widgets/quiz/QuestionSkeleton';
import { ReviewedQuestion } from '../../widgets/quiz/ReviewedQuestion';

export const AnswerReviewScreen = ({ route }: ScreenProps<'AnswerReview'>): ReactElement => {
  const { t } = useTranslation();
  const attemptQuery = useAttemptQuery(route.params.attemptId);

  return (
    <Screen>
      <NavigationBar title={t('quiz.review.title')} />
      <QueryView
        query={attemptQuery}
        skeleton={<QuestionSkeleton />}
        errorTitle={t('quiz.result.loadFailed')}
      >
        {(attempt) => (
          <ScrollContent>
            <SavedCopyNotice
              message={t('quiz.review.unconfirmedCopy')}
              error={attemptQuery.error}
              onRetry={attemptQuery.refetch}
            />
            {attempt.withdrawn && (
              <EmptyState
                icon={EyeOff}
                hue="orange"
                title={t('quiz.result.withdrawnTitle')}
                message={t('quiz.result.withdrawnMessage')}
              />
            )}
            {attempt.questions.map((question) => (
              <ReviewedQuestion key={question.id} attempt={attempt} question={question} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};
