import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { i18n } from '../../shared/i18n';
import { useAppConfig } from '../../shared/services/environment';
import { showToast } from '../../shared/ui/toast';
import { useAccount } from '../account/accountQuery';
import { useSession } from '../session/Session';
import { isConversationOpen, receiveMessage, refetchMessages } from './messageQueries';
import { MessageSocket } from './MessageSocket';

/** Keeps the message queries current while the app is online and in the foreground. */
export function useLiveMessages(): void {
  const { apiUrl } = useAppConfig();
  const session = useSession();
  const queryClient = useQueryClient();
  const isTrainer = useAccount().role === 'trainer';

  useEffect(() => {
    const socket = new MessageSocket(apiUrl, session, {
      onOutdated: () => refetchMessages(queryClient),
      onMessage: (message) => {
        receiveMessage(queryClient, message);
        const isReply = message.fromStaff && !isTrainer;
        if (isReply && !isConversationOpen(queryClient, message.conversationId)) {
          showToast(i18n.t('messages.replyReceived'), 'accent');
        }
      },
    });
    const updateConnection = (): void =>
      socket.setEnabled(onlineManager.isOnline() && focusManager.isFocused());
    const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
    const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
    updateConnection();

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      socket.setEnabled(false);
    };
  }, [apiUrl, isTrainer, queryClient, session]);
}
