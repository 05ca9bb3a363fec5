import type {
  ListSheetsParams,
  SearchSheetsParams,
  Sheet,
  SheetMatchPage,
  SheetPage,
  SheetSummary,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary List the sheets of visible themes, newest week first.
 */
export const listSheets = (
  params?: ListSheetsParams,
  options?: SecondParameter<typeof sendRequest<SheetPage>>,
) => {
  return sendRequest<SheetPage>({ url: `/sheets`, method: 'GET', params }, options);
};
/**
 * @summary List the sheets that a phone keeps: those of the 10 newest visible themes, and the user's
bookmarks. The phone deletes any other.
 */
export const listOfflineSheets = (
  options?: SecondParameter<typeof sendRequest<SheetSummary[]>>,
) => {
  return sendRequest<SheetSummary[]>({ url: `/sheets/offline`, method: 'GET' }, options);
};
/**
 * @summary Search the sheets of visible themes. Title matches come first, then the newest week.
 */
export const searchSheets = (
  params: SearchSheetsParams,
  options?: SecondParameter<typeof sendRequest<SheetMatchPage>>,
) => {
  return sendRequest<SheetMatchPage>({ url: `/sheets/search`, method: 'GET', params }, options);
};
/**
 * @summary Get the sheet of a visible theme, with its bibliography.
 */
export const getSheet = (themeId: string, options?: SecondParameter<typeof sendRequest<Sheet>>) => {
  return sendRequest<Sheet>({ url: `/sheets/${themeId}`, method: 'GET' }, options);
};
/**
 * @summary Bookmark the sheet of a visible theme. Repeating it changes nothing.
 */
export const addBookmark = (
  themeId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/sheets/${themeId}/bookmark`, method: 'PUT' }, options);
};
/**
 * @summary Remove a bookmark, if it exists.
 */
export const removeBookmark = (
  themeId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/sheets/${themeId}/bookmark`, method: 'DELETE' }, options);
};
export type ListSheetsResult = NonNullable<Awaited<ReturnType<typeof listSheets>>>;
export type ListOfflineSheetsResult = NonNullable<Awaited<ReturnType<typeof listOfflineSheets>>>;
export type SearchSheetsResult = NonNullable<Awaited<ReturnType<typeof searchSheets>>>;
export type GetSheetResult = NonNullable<Awaited<ReturnType<typeof getSheet>>>;
export type AddBookmarkResult = NonNullable<Awaited<ReturnType<typeof addBookmark>>>;
export type RemoveBookmarkResult = NonNullable<Awaited<ReturnType<typeof removeBookmark>>>;
