import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Sheet } from '../../shared/api/generated/api.schemas';
import type { Refetch } from '../../shared/ui/useRefreshControl';
import { useUserStorage } from '../session/userStorageContext';
import { removeWithdrawnThemes } from '../themes/themeCache';
import { deleteSavedSheet, readSavedSheet, saveSheet } from './savedSheets';
import { buildSheetQueryKey } from './sheetKeys';
import { downloadSheet } from './syncSheets';
import { useSavedSheetsQuery } from './useSavedSheetsQuery';
import { updateSavedSheets } from './useSheetSync';

type SheetState = {
  /** Null if the theme was withdrawn; undefined while neither the phone nor the server has it. */
  sheet: Sheet | null | undefined;
  error: Error | null;
  refetch: Refetch;
};

/** Returns the saved copy until the server answers, then applies that answer to the copy. */
export function useSheet(themeId: string): SheetState {
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const savedQuery = useSavedSheetsQuery((sheet) => sheet.themeId === themeId);

  const fetchSheet = async (): Promise<Sheet | null> => {
    const sheet = await downloadSheet(themeId);
    if (!sheet) {
      await updateSavedSheets(queryClient, () => deleteSavedSheet(storage, themeId));
      removeWithdrawnThemes(queryClient, ({ id }) => id === themeId);
      return null;
    }
    const savedSheet = await readSavedSheet(storage, themeId);
    if (savedSheet && savedSheet.version < sheet.version) {
      await updateSavedSheets(queryClient, () => saveSheet(storage, sheet));
    }
    return sheet;
  };

  const { data, error, refetch } = useQuery({
    queryKey: buildSheetQueryKey(themeId),
    queryFn: fetchSheet,
    staleTime: 0,
    // Only the saved copy outlives the screen, because the sync deletes it after a withdrawal.
    gcTime: 0,
  });

  return {
    sheet: data === undefined ? savedQuery.data?.[0] : data,
    error: savedQuery.isPending ? null : error,
    refetch,
  };
}
