import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { DraftContents, DraftPart, ThemeDraft } from '../../shared/api/generated/api.schemas';
import { getVisibleData } from '../../shared/api/queries';
import { useAppSelector, useAppStore } from '../store/hooks';
import { buildDraftQueryKey, useThemeDraftQuery } from './editorQueries';
import {
  deleteEdit,
  type LocalEdit,
  patchEdit,
  readEdit,
  selectLocalEdits,
  writeEdit,
} from './localEdits';

export type ThemeEditor = {
  /** The server's version. */
  draft: ThemeDraft;
  /** The server's contents, with this phone's unsaved edits in their place. */
  contents: DraftContents;
  edits: LocalEdit[];
  refetchDraft: UseQueryResult<ThemeDraft>['refetch'];
  updateContent: <Part extends DraftPart>(
    part: Part,
    update: (content: DraftContents[Part]) => DraftContents[Part],
  ) => void;
  resolveConflict: (part: DraftPart, keptVersion: ConflictVersion) => void;
};

export type ConflictVersion = 'local' | 'server';

/** `editor` is undefined until `query` has data. */
export function useThemeEditor(themeId: string): {
  query: UseQueryResult<ThemeDraft>;
  editor?: ThemeEditor;
} {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const query = useThemeDraftQuery(themeId);
  const isFocused = useIsFocused();
  // An unfocused screen keeps its last edits, so that a keystroke renders only the focused screen.
  const localEdits = useAppSelector(
    selectLocalEdits,
    (previous, next) => !isFocused || previous === next,
  );
  const edits = localEdits.filter((edit) => edit.themeId === themeId);
  // Unsaved text stays readable after another trainer deletes the theme.
  const draft = edits.length > 0 ? query.data : getVisibleData(query);
  if (!draft) {
    return { query };
  }

  const updateContent: ThemeEditor['updateContent'] = (part, update) => {
    // A save can have completed since this render, so both sources are read again.
    const { contents, states } =
      queryClient.getQueryData<ThemeDraft>(buildDraftQueryKey(themeId)) ?? draft;
    const edit: LocalEdit = readEdit(store, { themeId, part }) ?? {
      themeId,
      part,
      baseDigest: states[part].digest,
      content: contents[part],
    };
    writeEdit(store, {
      ...edit,
      content: update(edit.content as DraftContents[typeof part]),
      failure: edit.failure === 'invalid' ? undefined : edit.failure,
    });
  };

  const resolveConflict: ThemeEditor['resolveConflict'] = (part, keptVersion) => {
    if (keptVersion === 'server') {
      deleteEdit(store, { themeId, part });
    } else {
      const baseDigest = draft.states[part].digest;
      patchEdit(store, { themeId, part }, { baseDigest, failure: undefined });
    }
  };

  const localContents = Object.fromEntries(edits.map(({ part, content }) => [part, content]));
  const contents = { ...draft.contents, ...localContents };
  return {
    query,
    editor: { draft, contents, edits, refetchDraft: query.refetch, updateContent, resolveConflict },
  };
}
