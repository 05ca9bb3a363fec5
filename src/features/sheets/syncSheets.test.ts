import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildSheet, buildSheetSummary } from '../../../test/sheetFixtures';
import { deviceStorage } from '../../shared/storage/deviceStorage';
import { UserStorage } from '../../shared/storage/UserStorage';
import { readSavedSheets, saveSheet } from './savedSheets';
import { syncSheets } from './syncSheets';

const storage = new UserStorage('user');

function mockOfflineList(...summaryOverrides) {
  apiMock.onGet('/sheets/offline').reply(200, summaryOverrides.map(buildSheetSummary));
}

function mockSheet(overrides) {
  const sheet = buildSheet(overrides);
  apiMock.onGet(`/sheets/${sheet.themeId}`).reply(200, sheet);
  return sheet;
}

describe('without a saved sheet', () => {
  it('saves each listed sheet under its own key', async () => {
    mockOfflineList({ themeId: 'a' }, { themeId: 'b' });
    mockSheet({ themeId: 'a' });
    mockSheet({ themeId: 'b' });

    await syncSheets(storage);

    expect(await deviceStorage.getAllKeys()).toEqual(['v1/user/sheets/a', 'v1/user/sheets/b']);
  });

  it('skips a sheet that is withdrawn before its download', async () => {
    mockOfflineList({ themeId: 'a' }, { themeId: 'b' });
    apiMock.onGet('/sheets/a').reply(404, buildErrorBody('not_found'));
    const expectedSheet = mockSheet({ themeId: 'b' });

    await syncSheets(storage);

    expect(await readSavedSheets(storage)).toEqual([expectedSheet]);
  });

  it('replaces a corrupt value', async () => {
    await deviceStorage.setItem('v1/user/sheets/theme', '{"themeId');
    mockOfflineList({});
    const expectedSheet = mockSheet({});

    await syncSheets(storage);

    expect(await readSavedSheets(storage)).toEqual([expectedSheet]);
  });
});

describe('with a saved sheet', () => {
  const savedSheet = buildSheet({ bookmarked: true });

  beforeEach(() => saveSheet(storage, savedSheet));

  it('does not download it again', async () => {
    mockOfflineList({ bookmarked: true });

    await syncSheets(storage);

    expect(apiMock.history.get.map(({ url }) => url)).toEqual(['/sheets/offline']);
  });

  it('replaces it with a revision', async () => {
    mockOfflineList({ version: 2 });
    const revisedSheet = mockSheet({ version: 2, bodyHtml: '<p>New dose</p>' });

    await syncSheets(storage);

    expect(await readSavedSheets(storage)).toEqual([revisedSheet]);
  });

  it('keeps it if the download of a revision fails', async () => {
    mockOfflineList({ version: 2 });

    await expect(syncSheets(storage)).rejects.toMatchObject({ code: 'network_error' });

    expect(await readSavedSheets(storage)).toEqual([savedSheet]);
  });

  it('applies a changed title and bookmark without a download', async () => {
    mockOfflineList({ title: 'Lipids', bookmarked: false });

    await syncSheets(storage);

    expect(await readSavedSheets(storage)).toEqual([buildSheet({ title: 'Lipids' })]);
  });

  it('deletes it once unlisted, even if another download fails', async () => {
    mockOfflineList({ themeId: 'other' });

    await expect(syncSheets(storage)).rejects.toMatchObject({ code: 'network_error' });

    expect(await readSavedSheets(storage)).toEqual([]);
  });

  it('keeps it if the list cannot be loaded', async () => {
    await expect(syncSheets(storage)).rejects.toMatchObject({ code: 'network_error' });

    expect(await readSavedSheets(storage)).toEqual([savedSheet]);
  });
});
