import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../shared/api/ApiError';
import type { QuizDraft, SheetDraft, ThemeDraft } from '../../shared/api/generated/api.schemas';
import { saveQuizDraft, saveSheetDraft } from '../../shared/api/generated/authoring';
import type { AppStore } from '../store/store';
import { buildDraftQueryKey, cacheThemeDraft } from './editorQueries';
import {
  deleteEdit,
  type LocalEdit,
  patchEdit,
  readEdit,
  type SaveFailure,
  selectLocalEdits,
} from './localEdits';

/** Sends each local edit that does not wait for the trainer. A failure is recorded on its edit. */
export async function saveLocalEdits(store: AppStore, queryClient: QueryClient): Promise<void> {
  for (const target of selectLocalEdits(store.getState())) {
    // The edit can have changed during the previous request.
    const edit = readEdit(store, target);
    if (edit && (edit.failure === undefined || edit.failure === 'transient')) {
      await saveEdit(store, queryClient, edit);
    }
  }
}

async function saveEdit(store: AppStore, queryClient: QueryClient, edit: LocalEdit): Promise<void> {
  // An unanswered request is repeated first. If the server did apply it, newer text sent with the
  // same `baseDigest` would conflict with the trainer's own save.
  const sentContent = edit.sentContent ?? edit.content;
  const hasNewerContent = (): boolean =>
    JSON.stringify(readEdit(store, edit)?.content) !== JSON.stringify(sentContent);

  patchEdit(store, edit, { sentContent });
  try {
    const draft = await sendEdit({ ...edit, content: sentContent });
    await cacheThemeDraft(queryClient, draft);
    if (hasNewerContent()) {
      const baseDigest = draft.states[edit.part].digest;
      patchEdit(store, edit, { baseDigest, sentContent: undefined, failure: undefined });
    } else {
      deleteEdit(store, edit);
    }
  } catch (error) {
    const failure = classifyFailure(error);
    if (failure === 'conflict') {
      await queryClient.invalidateQueries({ queryKey: buildDraftQueryKey(edit.themeId) });
    }
    const mayBeCorrected = failure === 'invalid' && hasNewerContent();
    patchEdit(store, edit, {
      failure: mayBeCorrected ? undefined : failure,
      sentContent: failure === 'transient' ? sentContent : undefined,
    });
  }
}

function sendEdit({ themeId, part, baseDigest, content }: LocalEdit): Promise<ThemeDraft> {
  return part === 'sheet'
    ? saveSheetDraft(themeId, { baseDigest, content: content as SheetDraft })
    : saveQuizDraft(themeId, part, { baseDigest, content: content as QuizDraft });
}

function classifyFailure(error: unknown): SaveFailure {
  if (hasErrorCode(error, 'edit_conflict')) {
    return 'conflict';
  }
  if (hasErrorCode(error, 'validation_failed', 'payload_too_large', 'invalid_request')) {
    return 'invalid';
  }
  return hasErrorCode(error, 'not_found') ? 'deleted' : 'transient';
}
