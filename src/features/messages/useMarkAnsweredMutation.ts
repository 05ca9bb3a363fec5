import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { TrainerMessage } from '../../shared/api/generated/api.schemas';
import { markConversationAnswered } from '../../shared/api/generated/messages';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { refetchMessages } from './messageQueries';

/** Takes the newest message that the trainer has seen; the server refuses if there is a newer one. */
export function useMarkAnsweredMutation(): UseMutationResult<void, Error, TrainerMessage> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ conversationId, id }) =>
      markConversationAnswered(conversationId, { lastMessageId: id }),
    onSuccess: () => showToast(i18n.t('messages.inbox.markedAnswered')),
    onError: showErrorToast,
    onSettled: () => refetchMessages(queryClient),
  });
}
