import { useNavigation, useScrollToTop } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { useDiscussionThemesQuery } from '../../features/discussions/discussionQueries';
import type { DiscussionTheme } from '../../shared/api/generated/api.schemas';
import { joinDetails } from '../../shared/text/details';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { PagedList } from '../../shared/ui/PagedList';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Skeleton, SkeletonRow } from '../../shared/ui/Skeleton';
import { ThemeBadge } from '../themes/ThemeBadge';
import { DiscussionNotices } from './DiscussionNotices';

export const DiscussionThemeList = (): ReactElement => {
  const { t } = useTranslation();
  const themesQuery = useDiscussionThemesQuery();
  const listRef = useRef<FlatList<DiscussionTheme>>(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      ref={listRef}
      query={themesQuery}
      renderItem={({ item }) => <DiscussionThemeRow theme={item} />}
      ListHeaderComponent={themesQuery.data?.length ? <DiscussionNotices /> : undefined}
      skeleton={
        <Skeleton count={6}>
          <Card>
            <SkeletonRow />
          </Card>
        </Skeleton>
      }
      errorTitle={t('discussions.themes.failed')}
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          title={t('discussions.themes.emptyTitle')}
          message={t('discussions.themes.emptyMessage')}
          action={{ label: t('discussions.themes.checkAgain'), onPress: themesQuery.refetch }}
        />
      }
    />
  );
};

const DiscussionThemeRow = memo(({ theme }: { theme: DiscussionTheme }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<ThemeBadge themeId={theme.id} category={theme.category} />}
        title={theme.title}
        subtitle={joinDetails(
          t('discussions.themes.threadCount', { count: theme.threadCount }),
          t(`common.category.${theme.category}`),
        )}
        onPress={() =>
          navigation.navigate('Threads', { themeId: theme.id, themeTitle: theme.title })
        }
      />
    </RowGroup>
  );
});
