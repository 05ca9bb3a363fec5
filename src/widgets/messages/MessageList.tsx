import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { isOutgoing } from '../../features/messages/messageText';
import { useMarkAnsweredMutation } from '../../features/messages/useMarkAnsweredMutation';
import { useReadReceipt } from '../../features/messages/useReadReceipt';
import type { ConversationDetail, TrainerMessage } from '../../shared/api/generated/api.schemas';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import type { ConversationSide } from '../../shared/navigation/messageRoutes';
import { SPACING } from '../../shared/tokens/layout';
import { TextButton } from '../../shared/ui/TextButton';
import { showErrorToast } from '../../shared/ui/toast';
import { AttachmentCard } from './AttachmentCard';
import { MessageBubble } from './MessageBubble';

type MessageListProps = {
  detail: ConversationDetail;
  query: UseInfiniteQueryResult<TrainerMessage[]>;
  side: ConversationSide;
};

/** The list is inverted to open at the newest message, so its footer is at the top. */
export const MessageList = ({ detail, query, side }: MessageListProps): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<TrainerMessage>>(null);
  const markAnswered = useMarkAnsweredMutation();
  const newestMessage = query.data?.[0];
  const isUnread = newestMessage && !isOutgoing(newestMessage, side) && !newestMessage.readAt;

  useReadReceipt(side, query.data);
  useAnnouncement(isUnread ? newestMessage.body : undefined);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestMessage?.id]);

  return (
    <FlatList
      inverted
      ref={listRef}
      data={query.data}
      renderItem={({ item }) => <MessageBubble message={item} side={side} />}
      ListHeaderComponent={
        side === 'staff' && detail.conversation.awaitingReply && newestMessage ? (
          <TextButton
            icon={CheckCheck}
            label={t('messages.inbox.markAnswered')}
            isDisabled={markAnswered.isPending}
            onPress={() => markAnswered.mutate(newestMessage)}
          />
        ) : null
      }
      ListFooterComponent={
        <>
          <AttachmentCard detail={detail} isInitiallyExpanded={side === 'staff'} />
          {query.hasNextPage && (
            <TextButton
              label={t('messages.conversation.loadEarlier')}
              isDisabled={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
            />
          )}
        </>
      }
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
  },
});
