/** Prefix of every list of sheets and of the sync, but not of an open sheet. */
export const SHEETS_QUERY_KEY = ['sheets'];

export const SAVED_SHEETS_QUERY_KEY = [...SHEETS_QUERY_KEY, 'saved'];

export const SHEET_SYNC_QUERY_KEY = [...SHEETS_QUERY_KEY, 'sync'];

export const buildSheetQueryKey = (themeId: string): string[] => ['sheet', themeId];
