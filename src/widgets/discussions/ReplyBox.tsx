import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import { DRAFT_KEYS, usePostDraft } from '../../features/discussions/postDrafts';
import { useCreateReplyMutation } from '../../features/discussions/postMutations';
import { describeError } from '../../shared/api/describeError';
import type { ListRepliesOrder, Thread } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { Button } from '../../shared/ui/Button';
import { Composer } from '../../shared/ui/Composer';
import { Notice } from '../../shared/ui/Notice';

type ReplyBoxProps = {
  thread: Thread;
  /** Receives the order of the reply list that contains the new reply. */
  onListed: (order: ListRepliesOrder) => void;
};

/** The reply composer, or the reason why the user cannot reply. */
export const ReplyBox = ({ thread, onListed }: ReplyBoxProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked } = useSubscriberNavigation();
  const draft = usePostDraft(DRAFT_KEYS.newReply(thread.id), { body: '' });
  const replyMutation = useCreateReplyMutation(thread.id, (order) => {
    AccessibilityInfo.announceForAccessibility(t('discussions.replies.sent'));
    onListed(order);
  });

  if (thread.hidden) {
    return <Notice tone="neutral" icon={Lock} message={t('discussions.replies.closed')} />;
  }
  if (isLocked) {
    return (
      <Button
        icon={Lock}
        label={t('discussions.replies.subscribe')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  const changeBody = (body: string): void => {
    draft.saveContent({ body });
    if (replyMutation.isError) {
      replyMutation.reset();
    }
  };

  return (
    <Composer
      label={t('discussions.replies.write')}
      value={draft.content.body}
      limits={TEXT_LIMITS.ReplyBody}
      isSending={replyMutation.isPending}
      errorMessage={
        replyMutation.error && draft.isSaved ? describeError(replyMutation.error) : undefined
      }
      onChange={changeBody}
      onSend={() => replyMutation.mutate({ id: draft.postId, body: draft.content.body })}
    />
  );
};
