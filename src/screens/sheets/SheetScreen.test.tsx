import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildTheme } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { buildSheet, buildSheetSummary } from '../../../test/sheetFixtures';
import { TEST_TOKENS } from '../../../test/testContext';
import { readSavedSheets, saveSheet } from '../../features/sheets/savedSheets';
import { useSheetSync } from '../../features/sheets/useSheetSync';
import { UserStorage } from '../../shared/storage/UserStorage';
import { SheetScreen } from './SheetScreen';

const BODY_TEXT = 'Check liver function.';
const storage = new UserStorage(TEST_TOKENS.userId);

async function renderSheet(component = SheetScreen) {
  const context = await renderScreen(component, { params: { themeId: 'theme' } });
  // react-native-render-html warns about rerenders if it mounts in the fake clock's first 60 ms.
  await act(async () => jest.advanceTimersByTime(100));
  return context;
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

describe('a sheet from the server', () => {
  beforeEach(() => {
    apiMock.onGet('/sheets/theme').replyOnce(200, buildSheet());
    apiMock.onGet('/themes/theme').reply(200, buildTheme({ revisionStatus: 'unread' }));
  });

  it('shows the revision date', async () => {
    await renderSheet();

    expect(await screen.findByText(/^Revised 6 Jan 2027/)).toBeOnTheScreen();
  });

  it('opens a source from the bibliography', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSheet();

    await userEvent.press(await screen.findByRole('link', { name: /Lipid guideline/ }));

    expect(openUrl).toHaveBeenCalledWith('https://example.org/a');
  });

  it.each([
    [/Synthesis quiz/, { name: 'QuizPlayer', params: { quizId: 'quiz' } }],
    [/see what changed/, { name: 'RevisionNotice', params: { themeId: 'theme' } }],
    ['Discuss theme', { name: 'Threads', params: { themeId: 'theme', themeTitle: 'Statins' } }],
  ])('navigates from %s', async (buttonName, expectedPayload) => {
    const { navigationActions } = await renderSheet();

    await pressButton(buttonName);

    expect(navigationActions).toMatchObject([{ payload: expectedPayload }]);
  });

  it('is saved on the phone once bookmarked', async () => {
    apiMock.onPut('/sheets/theme/bookmark').reply(204);
    await renderSheet();

    await pressButton('Add bookmark');

    await waitFor(async () =>
      expect(await readSavedSheets(storage)).toEqual([buildSheet({ bookmarked: true })]),
    );
  });

  it('reverts a bookmark whose request fails', async () => {
    await renderSheet();

    await pressButton('Add bookmark');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add bookmark' })).toBeOnTheScreen();
  });
});

describe('a saved sheet', () => {
  beforeEach(() => saveSheet(storage, buildSheet({ bookmarked: true })));

  it('appears before the server answers', async () => {
    apiMock.onGet().reply(() => new Promise(() => {}));

    await renderSheet();

    expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
  });

  it('stays readable, with a notice, if the server is unreachable', async () => {
    await renderSheet();

    expect(await screen.findByText(/couldn’t check for a newer revision/)).toBeOnTheScreen();
    expect(screen.getByText(BODY_TEXT)).toBeOnTheScreen();
  });

  it('is replaced by the revision that the server returns', async () => {
    const revisedSheet = buildSheet({ version: 2, bodyHtml: '<p>New dose</p>' });
    apiMock.onGet('/sheets/theme').reply(200, revisedSheet);

    await renderSheet();

    expect(await screen.findByText('New dose')).toBeOnTheScreen();
    expect(await readSavedSheets(storage)).toEqual([revisedSheet]);
  });

  it('loses its bookmark on the phone too', async () => {
    apiMock.onDelete('/sheets/theme/bookmark').reply(204);
    await renderSheet();

    await pressButton('Remove bookmark');

    await waitFor(async () => expect(await readSavedSheets(storage)).toEqual([buildSheet()]));
  });

  it('is deleted after a 404', async () => {
    apiMock.onGet('/sheets/theme').reply(404, buildErrorBody('not_found'));

    await renderSheet();

    expect(await screen.findByText('This sheet was withdrawn')).toBeOnTheScreen();
    expect(await readSavedSheets(storage)).toEqual([]);
  });

  it('is not restored by a sync download that ends after the 404', async () => {
    const responseResolvers = [];
    apiMock.onGet('/sheets/offline').replyOnce(200, [buildSheetSummary({ version: 2 })]);
    apiMock
      .onGet('/sheets/theme')
      .reply(() => new Promise((resolve) => responseResolvers.push(resolve)));
    await renderSheet(function SyncedSheetScreen(props) {
      useSheetSync();
      return <SheetScreen {...props} />;
    });
    await waitFor(() => expect(responseResolvers).toHaveLength(2));
    const [respondToScreen, respondToSync] = responseResolvers;

    respondToScreen([404, buildErrorBody('not_found')]);
    await screen.findByText('This sheet was withdrawn');
    respondToSync([200, buildSheet({ version: 2 })]);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await readSavedSheets(storage)).toEqual([]);
  });
});

it('does not save a deleted copy again when its bookmark is removed', async () => {
  apiMock.onGet('/sheets/theme').replyOnce(200, buildSheet({ bookmarked: true }));
  apiMock.onDelete('/sheets/theme/bookmark').reply(204);
  const { queryClient } = await renderSheet();

  await pressButton('Remove bookmark');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(await readSavedSheets(storage)).toEqual([]);
});

it('explains offline that a sheet is not saved', async () => {
  onlineManager.setOnline(false);

  await renderSheet();

  expect(await screen.findByText('This sheet isn’t saved on this phone')).toBeOnTheScreen();
});
