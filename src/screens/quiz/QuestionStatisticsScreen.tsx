import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestionStatisticsQuery } from '../../features/attempts/questionStatisticsQuery';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { ThemeStatisticsView } from '../../widgets/questionStatistics/ThemeStatisticsView';

export const QuestionStatisticsScreen = ({
  navigation,
  route,
}: ScreenProps<'QuestionStatistics'>): ReactElement => {
  const { t } = useTranslation();
  const statisticsQuery = useQuestionStatisticsQuery(route.params.themeId);

  return (
    <Screen>
      <NavigationBar title={t('questionStatistics.title')} />
      <QueryView
        query={statisticsQuery}
        errorTitle={t('questionStatistics.loadFailed')}
        skeleton={
          <Skeleton count={3}>
            <Card>
              <SkeletonBlock width="30%" />
              <SkeletonBlock height={22} />
              <SkeletonBlock width="70%" height={24} />
              <SkeletonBlock height={8} />
              <SkeletonBlock height={8} />
              <SkeletonBlock height={8} />
            </Card>
          </Skeleton>
        }
      >
        {(statistics) => (
          <ScrollContent refetch={statisticsQuery.refetch}>
            <OfflineNotice />
            {statistics.questions.length > 0 ? (
              <ThemeStatisticsView statistics={statistics} />
            ) : (
              <EmptyState
                icon={ChartColumn}
                title={t('questionStatistics.emptyTitle')}
                message={t('questionStatistics.emptyMessage')}
                action={{ label: t('questionStatistics.backToTheme'), onPress: navigation.goBack }}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};
