import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEditorThemesQuery, useNextWeekQuery } from '../../features/editor/editorQueries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { SPACING } from '../../shared/tokens/layout';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Footer } from '../../shared/ui/Footer';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { Screen } from '../../shared/ui/Screen';
import { Skeleton, SkeletonRow } from '../../shared/ui/Skeleton';
import { useRefreshControl } from '../../shared/ui/useRefreshControl';
import { EditorThemeCard } from '../../widgets/editor/EditorThemeCard';
import { NextWeekNotice } from '../../widgets/editor/NextWeekNotice';

export const EditorThemesScreen = ({ navigation }: ScreenProps<'EditorThemes'>): ReactElement => {
  const { t } = useTranslation();
  const themesQuery = useEditorThemesQuery();
  const nextWeekQuery = useNextWeekQuery();
  const refreshControl = useRefreshControl(() => {
    nextWeekQuery.refetch();
    return themesQuery.refetch();
  });

  return (
    <Screen>
      <NavigationBar title={t('editor.title')} />
      <PagedList
        query={themesQuery}
        refreshControl={refreshControl}
        renderItem={({ item }) => <EditorThemeCard theme={item} />}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          themesQuery.data && (
            <>
              <OfflineNotice />
              {nextWeekQuery.data && <NextWeekNotice week={nextWeekQuery.data} />}
            </>
          )
        }
        skeleton={
          <Skeleton count={5}>
            <Card>
              <SkeletonRow />
            </Card>
          </Skeleton>
        }
        errorTitle={t('editor.list.failed')}
        emptyState={
          <EmptyState
            icon={CalendarPlus}
            title={t('editor.list.emptyTitle')}
            message={t('editor.list.emptyMessage')}
          />
        }
      />
      <Footer>
        <Button
          icon={Plus}
          label={t('editor.details.newTitle')}
          onPress={() => navigation.navigate('NewTheme', {})}
        />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
