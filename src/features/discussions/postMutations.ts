import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../shared/api/ApiError';
import type {
  CreateReplyRequest,
  CreateReportRequest,
  CreateThreadRequest,
  ListRepliesOrder,
  Reply,
  Thread,
  UpdateReplyRequest,
  UpdateThreadRequest,
} from '../../shared/api/generated/api.schemas';
import {
  createReply,
  createReport,
  createThread,
  deleteReply,
  deleteThread,
  updateReply,
  updateThread,
} from '../../shared/api/generated/discussions';
import { i18n } from '../../shared/i18n';
import { showToast } from '../../shared/ui/toast';
import { draftChanged } from '../drafts/draftsSlice';
import { useAppStore } from '../store/hooks';
import { isThread, type Post } from './post';
import {
  DISCUSSION_KEYS,
  insertListedReply,
  removeListedPosts,
  replaceListedPost,
} from './postCache';
import { discardPostedDraft, DRAFT_KEYS } from './postDrafts';

export function useCreateThreadMutation(): UseMutationResult<Thread, Error, CreateThreadRequest> {
  const queryClient = useQueryClient();
  const store = useAppStore();
  return useMutation({
    mutationFn: (request) => createThread(request),
    onSuccess: (thread, request) => {
      discardPostedDraft(store, DRAFT_KEYS.newThread(thread.themeId), [request]);
      queryClient.setQueryData(DISCUSSION_KEYS.thread(thread.id), thread);
      queryClient.invalidateQueries({ queryKey: DISCUSSION_KEYS.all });
    },
  });
}

export function useUpdateThreadMutation(
  threadId: string,
): UseMutationResult<Thread, Error, UpdateThreadRequest> {
  return useMutation({
    mutationFn: (request) => updateThread(threadId, request),
    onSuccess: useEditSuccessHandler(),
  });
}

/** `onListed` receives the order of the reply list that now contains the reply. */
export function useCreateReplyMutation(
  threadId: string,
  onListed: (order: ListRepliesOrder) => void,
): UseMutationResult<Reply, Error, CreateReplyRequest> {
  const queryClient = useQueryClient();
  const store = useAppStore();
  return useMutation({
    mutationFn: (request) => createReply(threadId, request),
    onSuccess: (reply, request) => {
      discardPostedDraft(store, DRAFT_KEYS.newReply(threadId), [request]);
      onListed(insertListedReply(queryClient, reply));
    },
    // The reply count has changed, or a refusal means that the thread was hidden or deleted.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: DISCUSSION_KEYS.thread(threadId) });
    },
  });
}

export function useUpdateReplyMutation(
  replyId: string,
): UseMutationResult<Reply, Error, UpdateReplyRequest> {
  return useMutation({
    mutationFn: (request) => updateReply(replyId, request),
    onSuccess: useEditSuccessHandler(),
  });
}

function useEditSuccessHandler(): (post: Post) => void {
  const queryClient = useQueryClient();
  const store = useAppStore();
  return (post) => {
    store.dispatch(draftChanged({ key: DRAFT_KEYS.edit(post.id), text: '' }));
    replaceListedPost(queryClient, post);
    if (isThread(post)) {
      queryClient.setQueryData(DISCUSSION_KEYS.thread(post.id), post);
    }
    showToast(i18n.t('discussions.form.saved'));
  };
}

async function deletePost(post: Post): Promise<void> {
  try {
    await (isThread(post) ? deleteThread(post.id) : deleteReply(post.id));
  } catch (error) {
    // An earlier request, whose response was lost, may already have deleted the post.
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}

export function useDeletePostMutation(): UseMutationResult<void, Error, Post> {
  const queryClient = useQueryClient();
  const store = useAppStore();
  return useMutation({
    mutationFn: deletePost,
    onSuccess: (_response, post) => {
      store.dispatch(draftChanged({ key: DRAFT_KEYS.edit(post.id), text: '' }));
      removeListedPosts(queryClient, ({ id }) => id === post.id);
      if (isThread(post)) {
        showToast(i18n.t('discussions.delete.thread.done'));
      } else {
        showToast(i18n.t('discussions.delete.reply.done'));
        queryClient.invalidateQueries({ queryKey: DISCUSSION_KEYS.thread(post.threadId) });
      }
    },
  });
}

export function useReportMutation(): UseMutationResult<void, Error, CreateReportRequest> {
  return useMutation({
    mutationFn: (request) => createReport(request),
    onSuccess: () => showToast(i18n.t('discussions.report.done')),
  });
}
