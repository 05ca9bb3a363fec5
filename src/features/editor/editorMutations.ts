import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '../../shared/api/ApiError';
import type {
  DraftPart,
  QuestionImport,
  SetApprovalRequest,
  ThemeDetails,
  ThemeDraft,
  UpdateThemeRequest,
} from '../../shared/api/generated/api.schemas';
import {
  createTheme,
  deleteTheme,
  discardChanges,
  parseQuestionImport,
  setApproval,
  updateTheme,
  withdrawTheme,
} from '../../shared/api/generated/authoring';
import { useAppStore } from '../store/hooks';
import {
  buildDraftQueryKey,
  cacheThemeDraft,
  DRAFT_MUTATION_SCOPE,
  EDITOR_WEEKS_QUERY_KEY,
} from './editorQueries';
import { deleteThemeEdits } from './localEdits';
import { publishDraft } from './publishDraft';

type DraftMutation<Variables> = UseMutationResult<ThemeDraft, Error, Variables>;

function useDraftMutation<Variables>(
  themeId: string,
  sendChange: (variables: Variables) => Promise<ThemeDraft>,
  { affectsLearners = false } = {},
): DraftMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    mutationFn: sendChange,
    onSuccess: async (draft) => {
      await cacheThemeDraft(queryClient, draft);
      if (affectsLearners) {
        // The trainer's own tabs show the same themes, sheets and results as a learner's.
        queryClient.invalidateQueries();
      }
    },
    onError: async (error) => {
      // A refusal means that the draft on screen is outdated.
      if (!isTransientError(error)) {
        await queryClient.invalidateQueries({ queryKey: buildDraftQueryKey(themeId) });
      }
    },
  });
}

export function useCreateThemeMutation(): DraftMutation<ThemeDetails> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (details) => createTheme(details),
    onSuccess: (draft) => cacheThemeDraft(queryClient, draft),
    onError: () => {
      queryClient.invalidateQueries({ queryKey: EDITOR_WEEKS_QUERY_KEY });
    },
  });
}

export function useUpdateThemeMutation(themeId: string): DraftMutation<UpdateThemeRequest> {
  return useDraftMutation(themeId, (request) => updateTheme(themeId, request), {
    affectsLearners: true,
  });
}

export function useApprovalMutation(
  themeId: string,
  part: DraftPart,
): DraftMutation<SetApprovalRequest> {
  return useDraftMutation(themeId, (request) => setApproval(themeId, part, request));
}

export function usePublishMutation(draft: ThemeDraft): DraftMutation<{ changeNote?: string }> {
  return useDraftMutation(draft.theme.id, ({ changeNote }) => publishDraft(draft, changeNote), {
    affectsLearners: true,
  });
}

export function useWithdrawMutation(themeId: string): DraftMutation<void> {
  return useDraftMutation(themeId, () => withdrawTheme(themeId), { affectsLearners: true });
}

export function useDiscardMutation({ theme, digest }: ThemeDraft): DraftMutation<void> {
  const store = useAppStore();
  return useDraftMutation(theme.id, async () => {
    const draft = await discardChanges(theme.id, { digest });
    deleteThemeEdits(store, theme.id);
    return draft;
  });
}

export function useDeleteThemeMutation(themeId: string): UseMutationResult<void, Error, void> {
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    mutationFn: () =>
      deleteTheme(themeId).catch((error: unknown) => {
        // An unanswered request, or another trainer, can have deleted the theme already.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }),
    onSuccess: () => {
      deleteThemeEdits(store, themeId);
      return queryClient.invalidateQueries({ queryKey: EDITOR_WEEKS_QUERY_KEY });
    },
  });
}

export function useQuestionImportMutation(): UseMutationResult<QuestionImport, Error, string> {
  return useMutation({ mutationFn: (text) => parseQuestionImport({ text }) });
}
