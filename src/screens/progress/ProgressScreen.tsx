import { useNavigation, useScrollToTop } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { useHistoryQuery, useProgressQuery } from '../../features/progress/progressQueries';
import type { HistoryEntry } from '../../shared/api/generated/api.schemas';
import { SPACING } from '../../shared/tokens/layout';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Skeleton, SkeletonRow } from '../../shared/ui/Skeleton';
import { TabTitle } from '../../shared/ui/TabTitle';
import { type Refetch, useRefreshControl } from '../../shared/ui/useRefreshControl';
import { HistoryRow } from '../../widgets/progress/HistoryRow';
import { LearningRecordRow } from '../../widgets/progress/LearningRecordRow';
import { ProgressSkeleton } from '../../widgets/progress/ProgressSkeleton';
import { ProgressTotals } from '../../widgets/progress/ProgressTotals';
import { ScoreChartCard } from '../../widgets/progress/ScoreChartCard';

const renderEntry: ListRenderItem<HistoryEntry> = ({ item }) => <HistoryRow entry={item} />;

export const ProgressScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: progress, error, refetch: refetchProgress } = useProgressQuery();
  const historyQuery = useHistoryQuery();
  const history = historyQuery.data ?? [];
  const listRef = useRef<FlatList<HistoryEntry>>(null);
  useScrollToTop(listRef);

  const refetchAll: Refetch = async () => {
    const results = await Promise.all([refetchProgress(), historyQuery.refetch()]);
    return { error: results[0].error ?? results[1].error };
  };
  const refreshControl = useRefreshControl(refetchAll);

  const emptyState = (
    <EmptyState
      icon={ChartLine}
      title={t('progress.emptyTitle')}
      message={t('progress.emptyMessage')}
      action={{
        label: t('progress.seeQuizzes'),
        onPress: () => navigation.navigate('Home', { screen: 'Quizzes' }),
      }}
    />
  );

  const renderPlaceholder = (): ReactElement => {
    if (progress) {
      return emptyState;
    }
    return error ? (
      <ErrorState title={t('progress.loadFailed')} error={error} onRetry={refetchAll} />
    ) : (
      <ProgressSkeleton />
    );
  };

  return (
    <Screen>
      <TabTitle title={t('common.tabs.Progress')} />
      {progress && progress.quizCount > 0 ? (
        <PagedList
          ref={listRef}
          query={historyQuery}
          refreshControl={refreshControl}
          keyExtractor={({ attemptId }) => attemptId}
          renderItem={renderEntry}
          initialNumToRender={4}
          ListHeaderComponent={
            <>
              <OfflineNotice />
              <ProgressTotals progress={progress} />
              {history.length > 0 && <ScoreChartCard progress={progress} history={history} />}
              <LearningRecordRow />
              <SectionLabel>{t('progress.history.title')}</SectionLabel>
            </>
          }
          ListHeaderComponentStyle={styles.header}
          skeleton={
            <Skeleton count={3}>
              <Card>
                <SkeletonRow />
              </Card>
            </Skeleton>
          }
          errorTitle={t('progress.history.loadFailed')}
          emptyState={emptyState}
        />
      ) : (
        <ScrollContent refetch={refetchAll}>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
