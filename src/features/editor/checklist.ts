import type { ChecklistItem, DraftPart, ThemeDraft } from '../../shared/api/generated/api.schemas';
import { DRAFT_PARTS } from './localEdits';
import type { ThemeEditor } from './useThemeEditor';

export type PartStatus = 'unsaved' | 'published' | 'approved' | 'incomplete' | 'unapproved';

export function getPartStatus({ draft, edits }: ThemeEditor, part: DraftPart): PartStatus {
  if (edits.some((edit) => edit.part === part)) {
    return 'unsaved';
  }
  if (draft.states[part].isPublished) {
    return 'published';
  }
  const blockers = draft.checklist.blockers.filter((item) => item.part === part);
  if (blockers.some(({ problem }) => problem !== 'not_approved')) {
    return 'incomplete';
  }
  return draft.states[part].approval ? 'approved' : 'unapproved';
}

export function hasUnpublishedChanges(editor: ThemeEditor): boolean {
  return DRAFT_PARTS.some((part) => getPartStatus(editor, part) !== 'published');
}

/** The key of the question that `item` concerns, if it concerns one. */
export function findQuestionKey(
  draft: ThemeDraft,
  { part, index }: ChecklistItem,
): string | undefined {
  return part === 'sheet' || index === null
    ? undefined
    : draft.contents[part].questions[index]?.questionKey;
}

/** A question's blockers and warnings, as of the last save. */
export function listQuestionProblems(draft: ThemeDraft, questionKey: string): ChecklistItem[] {
  const { blockers, warnings } = draft.checklist;
  return [...blockers, ...warnings].filter((item) => findQuestionKey(draft, item) === questionKey);
}

/** Whether the last save reported `url` as an invalid link of the bibliography. */
export function isUrlRejected({ checklist, contents }: ThemeDraft, url: string): boolean {
  const entryIndex = contents.sheet.bibliography.findIndex((entry) => entry.url === url.trim());
  return checklist.blockers.some(
    ({ problem, index }) => problem === 'invalid_url' && index === entryIndex,
  );
}
