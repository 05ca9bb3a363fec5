import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItem, StyleSheet, View } from 'react-native';

import { useRepliesQuery } from '../../features/discussions/discussionQueries';
import type { Post } from '../../features/discussions/post';
import type { ListRepliesOrder, Reply, Thread } from '../../shared/api/generated/api.schemas';
import { SPACING } from '../../shared/tokens/layout';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Footer } from '../../shared/ui/Footer';
import { KeyboardInset } from '../../shared/ui/KeyboardInset';
import { PagedList } from '../../shared/ui/PagedList';
import { type Refetch, useRefreshControl } from '../../shared/ui/useRefreshControl';
import { CardSegment } from './CardSegment';
import { DiscussionNotices } from './DiscussionNotices';
import { PostActions } from './PostActions';
import { PostSkeleton } from './PostSkeleton';
import { PostView } from './PostView';
import { RepliesHeading } from './RepliesHeading';
import { ReplyBox } from './ReplyBox';
import { useReplyScroll } from './useReplyScroll';

type ThreadViewProps = { thread: Thread; refetchThread: Refetch };

/** A thread, its replies and the reply box. */
export const ThreadView = ({ thread, refetchThread }: ThreadViewProps): ReactElement => {
  const { t } = useTranslation();
  const [order, setOrder] = useState<ListRepliesOrder>('oldestFirst');
  const repliesQuery = useRepliesQuery(thread.id, order);
  const status = thread.hidden ? 'closed' : 'open';
  const { listProps, measureHeader, scrollToNewestReply } = useReplyScroll();
  const refreshControl = useRefreshControl(() => {
    refetchThread();
    return repliesQuery.refetch();
  });

  // The post outlives its menu, because the dialogs that the menu opens act on it.
  const [selectedPost, setSelectedPost] = useState<Post>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback((post: Post) => {
    setSelectedPost(post);
    setIsMenuOpen(true);
  }, []);

  const revealOwnReply = (listOrder: ListRepliesOrder): void => {
    setOrder(listOrder);
    scrollToNewestReply(listOrder);
  };

  const renderReply: ListRenderItem<Reply> = ({ item, index }) => (
    <ReplyRow
      reply={item}
      isFirst={index === 0}
      isLast={item === repliesQuery.data?.at(-1)}
      onOpenMenu={openMenu}
    />
  );

  return (
    <KeyboardInset>
      <PagedList
        {...listProps}
        query={repliesQuery}
        renderItem={renderReply}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header} onLayout={measureHeader}>
            <DiscussionNotices />
            <Card>
              <PostView post={thread} onOpenMenu={openMenu} />
            </Card>
            {thread.replyCount > 0 && (
              <RepliesHeading
                replyCount={thread.replyCount}
                order={order}
                onOrderChange={setOrder}
              />
            )}
          </View>
        }
        skeleton={<PostSkeleton count={2} />}
        errorTitle={t('discussions.replies.failed')}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            hue="teal"
            title={t(`discussions.replies.emptyTitle.${status}`)}
            message={t(`discussions.replies.emptyMessage.${status}`)}
          />
        }
      />
      <Footer followsKeyboard={false}>
        <ReplyBox thread={thread} onListed={revealOwnReply} />
      </Footer>
      {selectedPost && (
        <PostActions
          thread={thread}
          post={selectedPost}
          isMenuOpen={isMenuOpen}
          onCloseMenu={() => setIsMenuOpen(false)}
        />
      )}
    </KeyboardInset>
  );
};

type ReplyRowProps = {
  reply: Reply;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: (post: Post) => void;
};

const ReplyRow = memo(({ reply, isFirst, isLast, onOpenMenu }: ReplyRowProps): ReactElement => (
  <CardSegment isFirst={isFirst} isLast={isLast}>
    <PostView post={reply} onOpenMenu={onOpenMenu} />
  </CardSegment>
));

const styles = StyleSheet.create({
  list: { gap: 0, paddingBottom: SPACING.gap },
  header: { gap: SPACING.gap, paddingBottom: 10 },
});
