import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRepetitionBatchQuery } from '../../features/repetition/repetitionQueries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { QuestionSkeleton } from '../../widgets/quiz/QuestionSkeleton';
import { BatchPlayer } from '../../widgets/repetition/BatchPlayer';

export const RepetitionScreen = ({ navigation }: ScreenProps<'Repetition'>): ReactElement => {
  const { t } = useTranslation();
  const batchQuery = useRepetitionBatchQuery();

  if (batchQuery.data?.items.length) {
    return (
      <Screen>
        <BatchPlayer items={batchQuery.data.items} />
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationBar dismissKind="close" title={t('repetition.title')} />
      <QueryView
        query={batchQuery}
        skeleton={<QuestionSkeleton />}
        errorTitle={t('repetition.loadFailed')}
      >
        {() => (
          <ScrollContent>
            <EmptyState
              icon={CalendarCheck}
              hue="teal"
              title={t('repetition.emptyTitle')}
              message={t('repetition.emptyMessage')}
              action={{ label: t('repetition.backToQuizzes'), onPress: navigation.goBack }}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};
