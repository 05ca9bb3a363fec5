import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { TrainerMessage } from '../../shared/api/generated/api.schemas';
import { useSyncTriggers } from '../../shared/hooks/useSyncTriggers';
import type { ConversationSide } from '../../shared/navigation/messageRoutes';
import { refetchMessages, SIDE_ENDPOINTS } from './messageQueries';
import { isOutgoing } from './messageText';

/** Marks the other side's `messages`, given newest first, as read while they are on screen. */
export function useReadReceipt(side: ConversationSide, messages: TrainerMessage[] = []): void {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const newestUnread = messages.find((message) => !isOutgoing(message, side) && !message.readAt);
  const { mutate: markRead } = useMutation({
    mutationFn: ({ conversationId, id }: TrainerMessage) =>
      SIDE_ENDPOINTS[side].markMessagesRead(conversationId, { lastMessageId: id }),
    onSuccess: () => refetchMessages(queryClient),
  });

  useSyncTriggers(
    useCallback(() => {
      if (newestUnread && isScreenFocused && focusManager.isFocused()) {
        markRead(newestUnread);
      }
    }, [isScreenFocused, markRead, newestUnread]),
  );
}
