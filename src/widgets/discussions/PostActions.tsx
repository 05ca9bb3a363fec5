import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import { useBlockMutation } from '../../features/discussions/blockQueries';
import { getMemberName, isThread, type Post } from '../../features/discussions/post';
import { useDeletePostMutation } from '../../features/discussions/postMutations';
import type { Thread } from '../../shared/api/generated/api.schemas';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { type PostAction, PostMenu } from './PostMenu';
import { ReportForm } from './ReportForm';

type PostActionsProps = {
  thread: Thread;
  /** `thread` itself or one of its replies. */
  post: Post;
  isMenuOpen: boolean;
  onCloseMenu: () => void;
};

/** The options of a post, with the report form and the confirmations that they lead to. */
export const PostActions = ({
  thread,
  post,
  isMenuOpen,
  onCloseMenu,
}: PostActionsProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRoute } = useSubscriberNavigation();
  const deleteMutation = useDeletePostMutation();
  const blockMutation = useBlockMutation();
  const [isReporting, setIsReporting] = useState(false);
  const [dialog, setDialog] = useState<'delete' | 'block'>();
  const { author } = post;
  const name = getMemberName(author);
  const postType = isThread(post) ? 'thread' : 'reply';
  const menuTitle = post.isOwn
    ? t('discussions.post.ownMenuTitle')
    : t('discussions.post.menuTitle', { name });

  const openEditor = (): void => {
    const body = post.body ?? '';
    if (isThread(post)) {
      openRoute('EditThread', {
        threadId: post.id,
        kind: post.kind,
        title: post.title ?? '',
        body,
      });
    } else {
      openRoute('EditReply', { replyId: post.id, body });
    }
  };

  const startAction = (action: PostAction): void => {
    if (action === 'report') {
      setIsReporting(true);
      return;
    }
    onCloseMenu();
    if (action === 'edit') {
      openEditor();
    } else {
      setDialog(action);
    }
  };

  const resetMenu = (): void => {
    onCloseMenu();
    setIsReporting(false);
  };

  const cancelDialog = (): void => {
    setDialog(undefined);
    deleteMutation.reset();
    blockMutation.reset();
  };

  const finishDialog = (isThreadRemoved: boolean): void => {
    setDialog(undefined);
    if (isThreadRemoved) {
      navigation.goBack();
    }
  };

  return (
    <>
      <BottomSheet
        isOpen={isMenuOpen}
        title={isReporting ? t('discussions.report.title') : menuTitle}
        onClose={resetMenu}
      >
        {isReporting ? (
          <ReportForm postId={post.id} onClose={onCloseMenu} />
        ) : (
          <PostMenu post={post} onSelect={startAction} />
        )}
      </BottomSheet>
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        title={t(`discussions.delete.${postType}.title`)}
        message={t(`discussions.delete.${postType}.message`)}
        confirmLabel={t('common.delete')}
        isPending={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={() =>
          deleteMutation.mutate(post, { onSuccess: () => finishDialog(isThread(post)) })
        }
        onCancel={cancelDialog}
      />
      {author && (
        <ConfirmDialog
          isOpen={dialog === 'block'}
          title={t('discussions.block.title', { name })}
          message={t('discussions.block.message')}
          confirmLabel={t('discussions.block.action')}
          isPending={blockMutation.isPending}
          error={blockMutation.error}
          onConfirm={() =>
            blockMutation.mutate(author, {
              onSuccess: () => finishDialog(author.id === thread.author?.id),
            })
          }
          onCancel={cancelDialog}
        />
      )}
    </>
  );
};
