import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import { useThreadsQuery } from '../../features/discussions/discussionQueries';
import type { ThreadFilter } from '../../features/discussions/postCache';
import { hasErrorCode } from '../../shared/api/ApiError';
import { SIZES, SPACING } from '../../shared/tokens/layout';
import { Button, type ButtonProps } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { PagedList } from '../../shared/ui/PagedList';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { DiscussionNotices } from './DiscussionNotices';
import { PostSkeleton } from './PostSkeleton';
import { ThreadCard } from './ThreadCard';

const FILTERS: ThreadFilter[] = ['all', 'case', 'question'];

type ThreadListProps = { themeId: string; themeTitle: string };

export const ThreadList = ({ themeId, themeTitle }: ThreadListProps): ReactElement => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const threadsQuery = useThreadsQuery(themeId, filter);
  const { isLocked, openRoute } = useSubscriberNavigation();

  // Inside the Discussions tab, the tab bar already covers the safe area.
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const buttonOffset = SPACING.card + (hasTabBar ? 0 : insets.bottom);

  const isEmpty = threadsQuery.data?.length === 0;
  const isThemeUnavailable = hasErrorCode(threadsQuery.error, 'not_found');
  const newPostButton: ButtonProps = {
    variant: 'solid',
    icon: isLocked ? Lock : Plus,
    label: t('discussions.threads.newPost'),
    onPress: () =>
      openRoute('NewThread', { themeId, themeTitle, kind: filter === 'all' ? 'question' : filter }),
  };

  return (
    <>
      <View style={styles.filters}>
        <SegmentedTabs
          segments={FILTERS.map((value) => ({
            value,
            label: t(`discussions.threads.filter.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={threadsQuery}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        initialNumToRender={6}
        contentContainerStyle={{ paddingBottom: buttonOffset + SIZES.control + SPACING.card }}
        ListHeaderComponent={threadsQuery.data?.length ? <DiscussionNotices /> : undefined}
        skeleton={<PostSkeleton count={3} />}
        errorTitle={t('discussions.threads.failed')}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t(`discussions.threads.emptyTitle.${filter}`)}
            message={t(`discussions.threads.emptyMessage.${filter}`)}
            action={newPostButton}
          />
        }
      />
      {!isEmpty && !isThemeUnavailable && (
        <View style={[styles.floatingButton, { bottom: buttonOffset }]}>
          <Button {...newPostButton} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap, paddingTop: 4 },
  floatingButton: { position: 'absolute', right: SPACING.gutter },
});
