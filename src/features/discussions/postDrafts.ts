import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { NIL as NIL_UUID, v4 as createUuid } from 'uuid';

import type { ThreadKind } from '../../shared/api/generated/api.schemas';
import { draftChanged } from '../drafts/draftsSlice';
import { useDraft } from '../drafts/useDraft';
import { useAppStore } from '../store/hooks';
import type { AppStore } from '../store/store';
import type { Post } from './post';

type PostContent = { kind?: ThreadKind; title?: string | null; body: string | null };

/** The id is stored with the text, so that a retry names the same post even after a restart. */
type StoredDraft<Content> = { postId: string; content: Content };

export type PostDraft<Content> = StoredDraft<Content> & {
  isSaved: boolean;
  saveContent: (content: Content) => void;
  discardDraft: () => void;
};

export const DRAFT_KEYS = {
  newThread: (themeId: string): string => `newThread:${themeId}`,
  newReply: (threadId: string): string => `newReply:${threadId}`,
  edit: (postId: string): string => `editPost:${postId}`,
};

function hasSameContent(first: PostContent, second: PostContent): boolean {
  return (
    first.kind === second.kind &&
    first.title?.trim() === second.title?.trim() &&
    first.body?.trim() === second.body?.trim()
  );
}

export function usePostDraft<Content extends PostContent>(
  key: string,
  initialContent: Content,
): PostDraft<Content> {
  const [json, setJson] = useDraft(key);
  const draft: StoredDraft<Content> = json
    ? JSON.parse(json)
    : { postId: NIL_UUID, content: initialContent };

  const saveContent = (content: Content): void => {
    // Text typed into an empty body is a new post, which must not overwrite an earlier attempt.
    const postId = draft.content.body === '' ? createUuid() : draft.postId;
    const isEmpty = !content.title && !content.body;
    setJson(isEmpty ? '' : JSON.stringify({ postId, content }));
  };

  return { ...draft, isSaved: json !== '', saveContent, discardDraft: () => setJson('') };
}

/**
 * Discards the draft if one of `posts` is that draft. Text changed since it was sent is kept under
 * a new id, because sending it under the posted id would overwrite that post.
 */
export function discardPostedDraft(
  store: AppStore,
  key: string,
  posts: (PostContent & { id: string })[],
): void {
  const json = store.getState().drafts[key];
  if (!json) {
    return;
  }
  const { postId, content }: StoredDraft<PostContent> = JSON.parse(json);
  const deliveredPost = posts.find((post) => post.id === postId);
  if (deliveredPost) {
    const isUnchanged = hasSameContent(deliveredPost, content);
    const text = isUnchanged ? '' : JSON.stringify({ postId: createUuid(), content });
    store.dispatch(draftChanged({ key, text }));
  }
}

/** Discards a draft that `posts` shows was delivered although its response was lost. */
export function usePostedDraftCleanup(key: string, posts: Post[] | undefined): void {
  const store = useAppStore();
  useFocusEffect(
    useCallback(() => discardPostedDraft(store, key, posts ?? []), [store, key, posts]),
  );
}
