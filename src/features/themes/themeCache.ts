import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Theme } from '../../shared/api/generated/api.schemas';
import { type Page, updatePageItems } from '../../shared/api/queries';
import { DISCUSSION_KEYS } from '../discussions/postCache';
import { THEMES_QUERY_KEY } from './themeQueries';

export type ListedTheme = Pick<Theme, 'id' | 'weekStart'>;

const THEME_LIST_KEYS = [THEMES_QUERY_KEY, DISCUSSION_KEYS.themes];

/** Edits the persisted theme lists directly, because the connection can drop before a refetch. */
export function removeWithdrawnThemes(
  queryClient: QueryClient,
  isWithdrawn: (theme: ListedTheme) => boolean,
): void {
  for (const queryKey of THEME_LIST_KEYS) {
    const data = queryClient.getQueryData<InfiniteData<Page<ListedTheme>>>(queryKey);
    if (data?.pages.some(({ items }) => items.some(isWithdrawn))) {
      queryClient.setQueryData(
        queryKey,
        updatePageItems(data, (themes) => themes.filter((theme) => !isWithdrawn(theme))),
      );
      // This replaces a request in progress, whose response could still hold the theme.
      queryClient.invalidateQueries({ queryKey });
    }
  }
}
