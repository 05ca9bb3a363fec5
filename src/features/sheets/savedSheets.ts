import type { Sheet } from '../../shared/api/generated/api.schemas';
import type { UserStorage } from '../../shared/storage/UserStorage';

const KEY_PREFIX = 'sheets/';

export async function listSavedThemeIds(storage: UserStorage): Promise<string[]> {
  const keys = await storage.listKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** An unreadable copy counts as missing, so the next sync replaces it. */
export function readSavedSheet(storage: UserStorage, themeId: string): Promise<Sheet | undefined> {
  return storage.readValue<Sheet>(KEY_PREFIX + themeId).catch(() => undefined);
}

/** Newest week first. */
export async function readSavedSheets(storage: UserStorage): Promise<Sheet[]> {
  const themeIds = await listSavedThemeIds(storage);
  const sheets = await Promise.all(themeIds.map((themeId) => readSavedSheet(storage, themeId)));
  return sheets
    .filter((sheet) => sheet !== undefined)
    .sort((left, right) => right.weekStart.localeCompare(left.weekStart));
}

export function saveSheet(storage: UserStorage, sheet: Sheet): Promise<void> {
  return storage.writeValue(KEY_PREFIX + sheet.themeId, sheet);
}

export function deleteSavedSheet(storage: UserStorage, themeId: string): Promise<void> {
  return storage.removeValues([KEY_PREFIX + themeId]);
}
