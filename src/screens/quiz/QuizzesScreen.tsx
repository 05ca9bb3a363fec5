import { useScrollToTop } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { useRepetitionSummaryQuery } from '../../features/repetition/repetitionQueries';
import { useThemesQuery } from '../../features/themes/themeQueries';
import type { Theme } from '../../shared/api/generated/api.schemas';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { Screen } from '../../shared/ui/Screen';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../shared/ui/Skeleton';
import { useRefreshControl } from '../../shared/ui/useRefreshControl';
import { useStatusBarBackdrop } from '../../shared/ui/useStatusBarBackdrop';
import { AnswerQueueNotices } from '../../widgets/quiz/AnswerQueueNotices';
import { RepetitionCard } from '../../widgets/repetition/RepetitionCard';
import { ThemeCard } from '../../widgets/themes/ThemeCard';
import { WeekHeader } from '../../widgets/themes/WeekHeader';

export const QuizzesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const themesQuery = useThemesQuery();
  const repetitionQuery = useRepetitionSummaryQuery();
  const refreshControl = useRefreshControl(() => {
    repetitionQuery.refetch();
    return themesQuery.refetch();
  });
  const { backdrop, scrollProps } = useStatusBarBackdrop();
  const listRef = useRef<FlatList<Theme>>(null);
  useScrollToTop(listRef);
  const [newestTheme, previousTheme] = themesQuery.data ?? [];

  const renderTheme: ListRenderItem<Theme> = ({ item }) => {
    if (item !== newestTheme) {
      return <ThemeCard theme={item} />;
    }
    // The header shows the newest theme, so its row introduces the others.
    return previousTheme ? <SectionLabel>{t('quiz.earlierWeeks')}</SectionLabel> : null;
  };

  return (
    <Screen hasHero>
      <PagedList
        {...scrollProps}
        ref={listRef}
        query={themesQuery}
        refreshControl={refreshControl}
        renderItem={renderTheme}
        initialNumToRender={4}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <WeekHeader theme={newestTheme} isLoading={themesQuery.isPending} />
            {newestTheme && <OfflineNotice message={t('quiz.listOffline')} />}
            <AnswerQueueNotices />
            <RepetitionCard summary={repetitionQuery.data} />
          </>
        }
        skeleton={
          <Skeleton count={3}>
            <Card>
              <SkeletonRow />
              <SkeletonBlock height={66} radius={RADII.nested} />
            </Card>
          </Skeleton>
        }
        errorTitle={t('quiz.listFailed')}
        emptyState={
          <EmptyState
            icon={CalendarClock}
            title={t('quiz.emptyTitle')}
            message={t('quiz.emptyMessage')}
            action={{ label: t('quiz.checkAgain'), onPress: themesQuery.refetch }}
          />
        }
      />
      {backdrop}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
