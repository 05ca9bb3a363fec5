import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { useSearchInput } from '../../features/sheets/useSearchInput';
import { type SheetListItem, useSheetList } from '../../features/sheets/useSheetList';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { Card } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { Skeleton, SkeletonRow } from '../../shared/ui/Skeleton';
import { TabTitle } from '../../shared/ui/TabTitle';
import { useRefreshControl } from '../../shared/ui/useRefreshControl';
import { EmptySheetList } from '../../widgets/sheets/EmptySheetList';
import { SheetRow } from '../../widgets/sheets/SheetRow';
import { SheetSearchField } from '../../widgets/sheets/SheetSearchField';

const SCOPES = ['all', 'bookmarks'] as const;

const renderSheet: ListRenderItem<SheetListItem> = ({ item }) => <SheetRow sheet={item} />;

export const SheetsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inputText, setInputText, searchText } = useSearchInput();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const filter = { searchText, bookmarkedOnly: scope === 'bookmarks' };
  const { query, isServerUnreachable, refetch } = useSheetList(filter);
  const refreshControl = useRefreshControl(refetch);
  const listRef = useRef<FlatList<SheetListItem>>(null);
  useScrollToTop(listRef);

  const changeInputText = (text: string): void => {
    setInputText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen>
      <TabTitle title={t('common.tabs.Sheets')} />
      <View style={styles.panel}>
        <View style={styles.search}>
          <SheetSearchField
            value={inputText}
            isSearching={query.isPlaceholderData}
            onChangeText={changeInputText}
          />
        </View>
        <PagedList
          ref={listRef}
          query={query}
          refreshControl={refreshControl}
          keyExtractor={({ themeId }) => themeId}
          renderItem={renderSheet}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponentStyle={styles.listHeader}
          ListHeaderComponent={
            <>
              <SegmentedTabs
                segments={SCOPES.map((value) => ({ value, label: t(`sheets.list.${value}`) }))}
                value={scope}
                onChange={setScope}
              />
              {Boolean(query.data?.length) && <OfflineNotice message={t('sheets.list.offline')} />}
              {isServerUnreachable && (
                <Notice
                  tone="warning"
                  title={t('sheets.list.unreachableTitle')}
                  message={t('sheets.list.offline')}
                  action={{ label: t('common.retry'), onPress: refetch }}
                />
              )}
            </>
          }
          skeleton={
            <Skeleton count={5}>
              <Card style={styles.skeletonRow}>
                <SkeletonRow />
              </Card>
            </Skeleton>
          }
          errorTitle={t('sheets.list.loadFailed')}
          emptyState={
            <EmptySheetList filter={filter} onShowAll={() => setScope('all')} onRetry={refetch} />
          }
        />
      </View>
    </Screen>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    search: { padding: SPACING.gutter, paddingBottom: 8 },
    list: { gap: 0, paddingHorizontal: 0 },
    listHeader: { gap: 8, paddingHorizontal: SPACING.gutter, paddingBottom: 2 },
    skeletonRow: { paddingTop: 14, paddingBottom: 0 },
  }),
);
