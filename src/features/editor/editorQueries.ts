import {
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  CalendarWeek,
  EditorTheme,
  SheetPreview,
  ThemeDraft,
} from '../../shared/api/generated/api.schemas';
import {
  getNextWeek,
  getThemeDraft,
  listEditorThemes,
  listWeeks,
  previewSheet,
} from '../../shared/api/generated/authoring';
import { createPagedQueryOptions } from '../../shared/api/queries';

const DRAFT_PERSIST_DAYS = 14;

/** Prefix of every query that lists themes or weeks. */
export const EDITOR_WEEKS_QUERY_KEY = ['editor', 'calendar'];

/** Mutations in this scope run one at a time, so an older draft never replaces a newer one. */
export const DRAFT_MUTATION_SCOPE = { id: 'themeDraft' };

export function buildDraftQueryKey(themeId: string): QueryKey {
  return ['editor', 'draft', themeId];
}

export function useEditorThemesQuery(): UseInfiniteQueryResult<EditorTheme[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...EDITOR_WEEKS_QUERY_KEY, 'themes'], (cursor) =>
      listEditorThemes({ cursor }),
    ),
  );
}

export function useNextWeekQuery(): UseQueryResult<CalendarWeek> {
  return useQuery({
    queryKey: [...EDITOR_WEEKS_QUERY_KEY, 'nextWeek'],
    queryFn: () => getNextWeek(),
  });
}

export function useWeeksQuery(month: string): UseQueryResult<CalendarWeek[]> {
  return useQuery({
    queryKey: [...EDITOR_WEEKS_QUERY_KEY, 'weeks', month],
    queryFn: () => listWeeks({ month }),
  });
}

export function useThemeDraftQuery(themeId: string): UseQueryResult<ThemeDraft> {
  return useQuery({
    queryKey: buildDraftQueryKey(themeId),
    queryFn: () => getThemeDraft(themeId),
    meta: { persistDays: DRAFT_PERSIST_DAYS },
  });
}

export function useSheetPreviewQuery(bodyMarkdown: string): UseQueryResult<SheetPreview> {
  return useQuery({
    queryKey: ['editor', 'sheetPreview', bodyMarkdown],
    queryFn: () => previewSheet({ bodyMarkdown }),
    gcTime: 0,
  });
}

/** Caches the draft that a change returned, and refreshes the lists if the change shows in them. */
export async function cacheThemeDraft(queryClient: QueryClient, draft: ThemeDraft): Promise<void> {
  const queryKey = buildDraftQueryKey(draft.theme.id);
  await queryClient.cancelQueries({ queryKey });
  const previousDraft = queryClient.getQueryData<ThemeDraft>(queryKey);
  const cachedDraft = queryClient.setQueryData<ThemeDraft>(queryKey, draft);
  // Structural sharing keeps the identity of an unchanged `theme`.
  if (cachedDraft?.theme !== previousDraft?.theme) {
    queryClient.invalidateQueries({ queryKey: EDITOR_WEEKS_QUERY_KEY });
  }
}
