import { shallowEqual } from 'react-redux';

import { hasErrorCode } from '../../shared/api/ApiError';
import type { Sheet, SheetSummary } from '../../shared/api/generated/api.schemas';
import { getSheet, listOfflineSheets } from '../../shared/api/generated/sheets';
import type { UserStorage } from '../../shared/storage/UserStorage';
import type { ListedTheme } from '../themes/themeCache';
import { deleteSavedSheet, listSavedThemeIds, readSavedSheet, saveSheet } from './savedSheets';

/** Returns null if the theme was withdrawn. */
export function downloadSheet(themeId: string, signal?: AbortSignal): Promise<Sheet | null> {
  return getSheet(themeId, { signal }).catch((error) =>
    hasErrorCode(error, 'not_found') ? null : Promise.reject(error),
  );
}

/**
 * Whether the offline list `summaries` proves that `theme` was withdrawn. It holds the newest themes
 * and the bookmarked ones, so it omits no visible theme that is newer than an unbookmarked entry.
 */
export function isThemeWithdrawn(theme: ListedTheme, summaries: SheetSummary[]): boolean {
  return (
    summaries.every(({ themeId }) => themeId !== theme.id) &&
    summaries.some(({ bookmarked, weekStart }) => !bookmarked && weekStart < theme.weekStart)
  );
}

/** Makes the sheets in `storage` match the server's offline list. */
export async function syncSheets(
  storage: UserStorage,
  signal?: AbortSignal,
  onListLoaded?: (summaries: SheetSummary[]) => void,
): Promise<void> {
  const summaries = await listOfflineSheets({ signal });
  onListLoaded?.(summaries);

  // Deletions come first, so that a failed download cannot leave a withdrawn sheet readable.
  const listedIds = new Set(summaries.map(({ themeId }) => themeId));
  for (const themeId of await listSavedThemeIds(storage)) {
    if (!listedIds.has(themeId)) {
      await deleteSavedSheet(storage, themeId);
    }
  }
  for (const summary of summaries) {
    await syncSheet(storage, summary, signal);
  }
}

async function syncSheet(
  storage: UserStorage,
  summary: SheetSummary,
  signal?: AbortSignal,
): Promise<void> {
  const savedSheet = await readSavedSheet(storage, summary.themeId);
  // A title or a bookmark changes without a new version.
  const sheet =
    savedSheet?.version === summary.version
      ? { ...savedSheet, ...summary }
      : await downloadSheet(summary.themeId, signal);

  if (signal?.aborted || shallowEqual(sheet, savedSheet)) {
    return;
  }
  await (sheet ? saveSheet(storage, sheet) : deleteSavedSheet(storage, summary.themeId));
}
