import { getButton, selectTab } from './actions';
import { getThemeId, SEED_THEMES } from './themes';

/** The oldest of the ten themes that a phone saves, and the last one that it downloads. */
export const TENTH_THEME = SEED_THEMES[9];

export const getSheetRow = (page, theme) => getButton(page, new RegExp(`^${theme.title} Revised`));

export const searchSheets = (page, text) =>
  page.getByRole('textbox', { name: 'Search a medicine or theme' }).fill(text);

export async function openSheet(page, theme) {
  await selectTab(page, 'Sheets');
  await searchSheets(page, theme.title);
  await getSheetRow(page, theme).click();
}

/** Lists the keys of the IndexedDB database in which the preview keeps AsyncStorage. */
async function listStorageKeys() {
  const waitForResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await waitForResult(indexedDB.open('posolo'));
  const [storeName] = database.objectStoreNames;
  const store = database.transaction(storeName).objectStore(storeName);
  return waitForResult(store.getAllKeys()).finally(() => database.close());
}

export async function isSheetSaved(page, theme) {
  // The app has created its database by the time that it shows a heading.
  await page.getByRole('heading').first().waitFor();
  const keys = await page.evaluate(listStorageKeys);
  return keys.some((key) => key.replaceAll('-', '').endsWith(`/sheets/${getThemeId(theme)}`));
}
