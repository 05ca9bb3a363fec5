import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import { i18n } from '../../shared/i18n';
import { showToast } from '../../shared/ui/toast';
import { pruneFinishedAttempts } from '../attempts/attemptQueries';
import { useUserStorage } from '../session/userStorageContext';
import { removeWithdrawnThemes } from '../themes/themeCache';
import { listSavedThemeIds } from './savedSheets';
import { SAVED_SHEETS_QUERY_KEY, SHEET_SYNC_QUERY_KEY, SHEETS_QUERY_KEY } from './sheetKeys';
import { isThemeWithdrawn, syncSheets } from './syncSheets';

const RETRY_INTERVAL_MS = 60_000;

/**
 * Syncs the saved sheets on mount, on reconnection and on return to the foreground. As a query, the
 * sync never runs twice at once and can be cancelled.
 */
export function useSheetSync(): void {
  const storage = useUserStorage();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: SHEET_SYNC_QUERY_KEY,
    queryFn: async ({ signal }) => {
      await syncSheets(storage, signal, (summaries) =>
        removeWithdrawnThemes(queryClient, (theme) => isThemeWithdrawn(theme, summaries)),
      ).finally(() => queryClient.invalidateQueries({ queryKey: SAVED_SHEETS_QUERY_KEY }));
      // A withdrawn theme's explanations leave the phone with its sheet.
      pruneFinishedAttempts(queryClient, await listSavedThemeIds(storage));
      return null;
    },
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
    notifyOnChangeProps: [],
  });
}

/** Runs `write` on the saved sheets, then reloads the lists and restarts the sync. */
export async function updateSavedSheets(
  queryClient: QueryClient,
  write: () => Promise<void>,
): Promise<void> {
  // A sync in progress holds older data, with which it could undo `write`.
  await queryClient.cancelQueries({ queryKey: SHEETS_QUERY_KEY });
  await write().catch(() => showToast(i18n.t('common.storageFailed'), 'danger'));
  queryClient.invalidateQueries({ queryKey: SHEETS_QUERY_KEY });
}
