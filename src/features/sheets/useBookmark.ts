import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Sheet } from '../../shared/api/generated/api.schemas';
import { addBookmark, removeBookmark } from '../../shared/api/generated/sheets';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { useUserStorage } from '../session/userStorageContext';
import { readSavedSheet, saveSheet } from './savedSheets';
import { buildSheetQueryKey } from './sheetKeys';
import { updateSavedSheets } from './useSheetSync';

type Bookmark = { isBookmarked: boolean; toggleBookmark: () => void };

/** `isBookmarked` changes at once, and reverts if the request fails. */
export function useBookmark(sheet: Sheet): Bookmark {
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const { themeId } = sheet;

  const applyBookmark = async (bookmarked: boolean): Promise<void> => {
    const queryKey = buildSheetQueryKey(themeId);
    const isWithdrawn = queryClient.getQueryData(queryKey) === null;
    if (isWithdrawn) {
      return;
    }
    const updatedSheet = { ...sheet, bookmarked };
    queryClient.setQueryData(queryKey, updatedSheet);
    // This replaces a request in progress, whose response could hold the earlier bookmark.
    queryClient.invalidateQueries({ queryKey });

    await updateSavedSheets(queryClient, async () => {
      if (bookmarked) {
        await saveSheet(storage, updatedSheet);
        showToast(i18n.t('sheets.sheet.bookmarkAdded'));
      } else if (await readSavedSheet(storage, themeId)) {
        await saveSheet(storage, updatedSheet);
      }
    });
  };

  const { mutate, isPending, variables } = useMutation({
    // Sends repeated taps in order.
    scope: { id: `bookmark/${themeId}` },
    mutationFn: (bookmarked: boolean) =>
      bookmarked ? addBookmark(themeId) : removeBookmark(themeId),
    onSuccess: (_response, bookmarked) => applyBookmark(bookmarked),
    onError: (error) => showErrorToast(error),
  });

  const isBookmarked = isPending ? variables : sheet.bookmarked;
  return { isBookmarked, toggleBookmark: () => mutate(!isBookmarked) };
}
