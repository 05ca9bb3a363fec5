import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Theme } from '../../shared/api/generated/api.schemas';
import { getTheme, listThemes } from '../../shared/api/generated/content';
import { createPagedQueryOptions, MAX_PERSIST_DAYS } from '../../shared/api/queries';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';

export const THEMES_QUERY_KEY = ['themes'];

export function useThemesQuery(): UseInfiniteQueryResult<Theme[]> {
  useRefetchOnFocus(THEMES_QUERY_KEY);
  return useInfiniteQuery({
    ...createPagedQueryOptions(THEMES_QUERY_KEY, (cursor) => listThemes({ cursor })),
    meta: { persistDays: MAX_PERSIST_DAYS, dependsOnAttempts: true },
  });
}

export function useThemeQuery(themeId: string): UseQueryResult<Theme> {
  return useQuery({
    queryKey: [...THEMES_QUERY_KEY, themeId],
    queryFn: () => getTheme(themeId),
    meta: { dependsOnAttempts: true },
  });
}
