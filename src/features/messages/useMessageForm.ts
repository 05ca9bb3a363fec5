import { useMutation, useQueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { sendMessage, sendTrainerReply } from '../../shared/api/generated/messages';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { useDraft } from '../drafts/useDraft';
import { useAppStore } from '../store/hooks';
import { receiveMessage } from './messageQueries';

export const MESSAGE_LIMITS = TEXT_LIMITS.MessageBody;

/** A learner writes about a quiz or one of its questions; a trainer replies in a conversation. */
type MessageTarget = { quizId: string; questionId: string | null } | { conversationId: string };

type MessageForm = {
  text: string;
  isSending: boolean;
  error: Error | null;
  changeText: (text: string) => void;
  submitMessage: () => void;
};

function getDraftKey(target: MessageTarget): string {
  return 'conversationId' in target
    ? `trainerReply:${target.conversationId}`
    : `message:${target.questionId ?? target.quizId}`;
}

/** A message whose text stays a draft until the server has stored it. */
export function useMessageForm(target: MessageTarget, onSent?: () => void): MessageForm {
  const queryClient = useQueryClient();
  const store = useAppStore();
  const draftKey = getDraftKey(target);
  const [text, setText] = useDraft(draftKey);
  // Sending the same text again repeats its id, even after a restart, so it is stored once.
  const [submittedId, setSubmittedId] = useDraft(`${draftKey}:id`);

  const mutation = useMutation({
    mutationFn: (message: { id: string; body: string }) =>
      'conversationId' in target
        ? sendTrainerReply(target.conversationId, message)
        : sendMessage({ ...target, ...message }),
    onSuccess: (storedMessage, { body }) => {
      // Text that was typed during the request stays in the draft.
      const currentText = store.getState().drafts[draftKey] ?? '';
      if (currentText.startsWith(body)) {
        setText(currentText.slice(body.length).trimStart());
      }
      setSubmittedId('');
      receiveMessage(queryClient, storedMessage);
      onSent?.();
    },
  });

  return {
    text,
    isSending: mutation.isPending,
    error: mutation.error,
    changeText: (newText) => {
      setText(newText);
      setSubmittedId('');
      if (mutation.isError) {
        mutation.reset();
      }
    },
    submitMessage: () => {
      const id = submittedId || createUuid();
      setSubmittedId(id);
      mutation.mutate({ id, body: text });
    },
  };
}
