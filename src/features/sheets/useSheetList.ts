import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { SheetMatch, SheetSummary } from '../../shared/api/generated/api.schemas';
import { listSheets, searchSheets } from '../../shared/api/generated/sheets';
import { createPagedQueryOptions } from '../../shared/api/queries';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import type { Refetch } from '../../shared/ui/useRefreshControl';
import { matchesTitle } from './matchesTitle';
import { SHEET_SYNC_QUERY_KEY, SHEETS_QUERY_KEY } from './sheetKeys';
import { useSavedSheetsQuery } from './useSavedSheetsQuery';

export type SheetFilter = { searchText: string; bookmarkedOnly: boolean };

export type SheetListItem = SheetSummary | SheetMatch;

type SheetList = {
  query: UseInfiniteQueryResult<SheetListItem[]>;
  /** The phone reports a connection, but the request failed and `query` holds the saved sheets. */
  isServerUnreachable: boolean;
  /** Reloads the server's list and syncs the saved sheets. */
  refetch: Refetch;
};

/** The server's sheets, or the saved ones while offline and until the server answers. */
export function useSheetList({ searchText, bookmarkedOnly }: SheetFilter): SheetList {
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const savedQuery = useSavedSheetsQuery(
    ({ title, bookmarked }) =>
      (bookmarked || !bookmarkedOnly) && (searchText === '' || matchesTitle(title, searchText)),
  );
  const serverQuery = useInfiniteQuery({
    ...createPagedQueryOptions<SheetListItem>(
      [...SHEETS_QUERY_KEY, 'list', { searchText, bookmarkedOnly }],
      (cursor) =>
        searchText === ''
          ? listSheets({ bookmarkedOnly, cursor })
          : searchSheets({ text: searchText, bookmarkedOnly, cursor }),
    ),
    placeholderData: searchText === '' ? undefined : keepPreviousData,
    // An earlier search could quote a sheet that has since been revised or withdrawn.
    gcTime: 0,
  });
  useRefetchOnFocus(SHEETS_QUERY_KEY);

  const isAwaitingServer = !serverQuery.data && Boolean(savedQuery.data?.length);
  return {
    query: !isOnline || isAwaitingServer ? savedQuery : serverQuery,
    isServerUnreachable: isOnline && isAwaitingServer && serverQuery.isError,
    refetch: () => {
      queryClient.invalidateQueries({ queryKey: SHEET_SYNC_QUERY_KEY });
      return serverQuery.refetch();
    },
  };
}
