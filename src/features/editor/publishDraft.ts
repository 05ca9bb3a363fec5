import { hasErrorCode } from '../../shared/api/ApiError';
import type { ThemeDraft } from '../../shared/api/generated/api.schemas';
import { getThemeDraft, publishTheme } from '../../shared/api/generated/authoring';
import { DRAFT_PARTS } from './localEdits';

/** Also succeeds if `draft` is already published, as it is when a lost response causes a retry. */
export async function publishDraft(draft: ThemeDraft, changeNote?: string): Promise<ThemeDraft> {
  try {
    return await publishTheme(draft.theme.id, { digest: draft.digest, changeNote });
  } catch (error) {
    if (hasErrorCode(error, 'edit_conflict')) {
      const currentDraft = await getThemeDraft(draft.theme.id);
      if (isPublicationOf(currentDraft, draft)) {
        return currentDraft;
      }
    }
    throw error;
  }
}

function isPublicationOf({ theme, states }: ThemeDraft, draft: ThemeDraft): boolean {
  return (
    (theme.status === 'published' || theme.status === 'scheduled') &&
    DRAFT_PARTS.every((part) => states[part].digest === draft.states[part].digest)
  );
}
