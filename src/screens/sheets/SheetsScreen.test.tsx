import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { buildSheet, buildSheetSummary } from '../../../test/sheetFixtures';
import { TEST_TOKENS } from '../../../test/testContext';
import { saveSheet } from '../../features/sheets/savedSheets';
import { UserStorage } from '../../shared/storage/UserStorage';
import { SheetsScreen } from './SheetsScreen';

const typeSearchText = (text) =>
  userEvent.type(screen.getByLabelText('Search a medicine or theme'), text);

describe('with the server’s list', () => {
  beforeEach(() => {
    apiMock
      .onGet('/sheets')
      .reply(({ params }) => [200, buildPage(params.bookmarkedOnly ? [] : [buildSheetSummary()])]);
  });

  it('opens a sheet', async () => {
    const { navigationActions } = await renderScreen(SheetsScreen);

    await userEvent.press(await screen.findByRole('button', { name: /Statins/ }));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Sheet', params: { themeId: 'theme' } } },
    ]);
  });

  it('shows the excerpt of a search result', async () => {
    const excerpt = [
      { text: 'Prefer ', isMatch: false },
      { text: 'atorvastatin', isMatch: true },
    ];
    apiMock.onGet('/sheets/search').reply(200, buildPage([buildSheetSummary({ excerpt })]));
    await renderScreen(SheetsScreen);

    await typeSearchText('ator');

    expect(await screen.findByText('Prefer atorvastatin')).toBeOnTheScreen();
  });

  it('sends one search request for consecutive keystrokes', async () => {
    apiMock.onGet('/sheets/search').reply(200, buildPage([]));
    await renderScreen(SheetsScreen);

    await typeSearchText(' xyz ');
    await screen.findByText('No sheet matches “xyz”');

    const requests = apiMock.history.get.filter(({ url }) => url === '/sheets/search');
    expect(requests.map(({ params }) => params.text)).toEqual(['xyz']);
  });

  it('explains an empty list of bookmarks', async () => {
    await renderScreen(SheetsScreen);

    await userEvent.press(screen.getByRole('tab', { name: 'Bookmarks' }));

    expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
  });
});

describe('with saved sheets', () => {
  beforeEach(async () => {
    const storage = new UserStorage(TEST_TOKENS.userId);
    await saveSheet(storage, buildSheet());
    await saveSheet(
      storage,
      buildSheet({ themeId: 'other', title: 'Héparines', bookmarked: true }),
    );
  });

  it('lists them before the server answers', async () => {
    apiMock.onGet().reply(() => new Promise(() => {}));

    await renderScreen(SheetsScreen);

    expect(await screen.findByText('Statins')).toBeOnTheScreen();
  });

  it('lists them with a notice if the server is unreachable', async () => {
    await renderScreen(SheetsScreen);

    expect(await screen.findByText('We can’t reach Posolo.')).toBeOnTheScreen();
    expect(screen.getByText('Statins')).toBeOnTheScreen();
  });

  it.each([
    ['title', () => typeSearchText('hepa')],
    ['bookmark', () => userEvent.press(screen.getByRole('tab', { name: 'Bookmarks' }))],
  ])('filters them by %s offline', async (_criterion, applyFilter) => {
    onlineManager.setOnline(false);
    await renderScreen(SheetsScreen);
    await screen.findByText('Statins');

    await applyFilter();

    await waitFor(() => expect(screen.queryByText('Statins')).not.toBeOnTheScreen());
    expect(screen.getByText('Héparines')).toBeOnTheScreen();
  });
});

it('recovers from a failed load with Retry', async () => {
  apiMock.onGet('/sheets').networkErrorOnce();
  apiMock.onGet('/sheets').reply(200, buildPage([buildSheetSummary()]));
  await renderScreen(SheetsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Statins')).toBeOnTheScreen();
});
