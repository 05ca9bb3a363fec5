import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Sheet } from '../../shared/api/generated/api.schemas';
import { addBookmark, removeBookmark } from '../../shared/api/generated/sheets';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { useUserStorage } from '../session/userStorageContext';
import { saveSheet } from './savedSheets';
import { buildSheetQueryKey } from './sheetKeys';
import { updateSavedSheets } from './useSheetSync';

type Bookmark = { isBookmarked: boolean; toggleBookmark: () => void };

/** `isBookmarked` changes at once, and reverts if the request fails. */
export function useBookmark(sheet: Sheet): Bookmark {
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const { themeId } = sheet;

  const { mutate, isPending, variables } = useMutation({
    // Sends repeated taps in order.
    scope: { id: `bookmark/${themeId}` },
    mutationFn: (bookmarked: boolean) =>
      bookmarked ? addBookmark(themeId) : removeBookmark(themeId),
    onSuccess: async (_response, bookmarked) => {
      const queryKey = buildSheetQueryKey(themeId);
      const updatedSheet = { ...sheet, bookmarked };
      // A refetch in progress could overwrite the bookmark with its earlier value.
      await queryClient.cancelQueries({ queryKey });
      const isWithdrawn = queryClient.getQueryData(queryKey) === null;
      if (isWithdrawn) {
        return;
      }
      queryClient.setQueryData(queryKey, updatedSheet);
      if (bookmarked) {
        showToast(i18n.t('sheets.sheet.bookmarkAdded'));
      }
      await updateSavedSheets(queryClient, () => saveSheet(storage, updatedSheet));
      queryClient.invalidateQueries({ queryKey });
    },
    onError: (error) => showErrorToast(error),
  });

  const isBookmarked = isPending ? variables : sheet.bookmarked;
  return { isBookmarked, toggleBookmark: () => mutate(!isBookmarked) };
}
