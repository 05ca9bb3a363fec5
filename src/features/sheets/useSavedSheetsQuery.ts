import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Sheet } from '../../shared/api/generated/api.schemas';
import { createPagedQueryOptions } from '../../shared/api/queries';
import { useUserStorage } from '../session/userStorageContext';
import { readSavedSheets } from './savedSheets';
import { SAVED_SHEETS_QUERY_KEY } from './sheetKeys';

/** The sheets on this phone that satisfy `predicate`, as one page that can replace the server's. */
export function useSavedSheetsQuery(
  predicate: (sheet: Sheet) => boolean,
): UseInfiniteQueryResult<Sheet[]> {
  const storage = useUserStorage();
  return useInfiniteQuery({
    ...createPagedQueryOptions(SAVED_SHEETS_QUERY_KEY, async () => ({
      items: await readSavedSheets(storage),
      nextCursor: null,
    })),
    select: ({ pages }) => pages.flatMap(({ items }) => items.filter(predicate)),
    // An unobserved result is not reloaded, so it could hold a sheet that has since been deleted.
    gcTime: 0,
  });
}
