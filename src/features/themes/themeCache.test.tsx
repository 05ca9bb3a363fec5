import { act } from '@testing-library/react-native';

import { apiMock, buildErrorBody, buildPage } from '../../../test/apiMock';
import { buildTheme } from '../../../test/quizFixtures';
import { settleApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { buildSheetSummary } from '../../../test/sheetFixtures';
import { createQueryClient, persistQueries } from '../../shared/api/queryClient';
import { useDiscussionThemesQuery } from '../discussions/discussionQueries';
import { DISCUSSION_KEYS } from '../discussions/postCache';
import { useSheet } from '../sheets/useSheet';
import { useSheetSync } from '../sheets/useSheetSync';
import { THEMES_QUERY_KEY, useThemesQuery } from './themeQueries';

const THEMES = [
  buildTheme({ id: 'newest', weekStart: '2027-01-18' }),
  buildTheme({ id: 'middle', weekStart: '2027-01-11' }),
  buildTheme({ id: 'oldest', weekStart: '2027-01-04' }),
];
const [NEWEST_SUMMARY, MIDDLE_SUMMARY, OLDEST_SUMMARY] = THEMES.map(({ id, weekStart }) =>
  buildSheetSummary({ themeId: id, weekStart }),
);

const ThemeQueries = () => {
  useThemesQuery();
  useDiscussionThemesQuery();
  useSheet('middle');
  useSheetSync();
  return null;
};

describe.each([
  ['Quizzes', THEMES_QUERY_KEY],
  ['Discussions', DISCUSSION_KEYS.themes],
])('the persisted %s list, when it cannot be refetched', (_name, queryKey) => {
  let context;

  beforeEach(async () => {
    apiMock.onGet('/themes').replyOnce(200, buildPage(THEMES));
    apiMock.onGet('/discussions').replyOnce(200, buildPage(THEMES));
    context = await renderScreen(ThemeQueries);
    await settleApp();
    await persistQueries(context.queryClient, context.storage);
  });

  async function refetchAllQueries() {
    act(() => {
      context.queryClient.invalidateQueries();
    });
    await settleApp();
  }

  async function readPersistedThemeIds() {
    const queryClient = createQueryClient();
    await persistQueries(queryClient, context.storage);
    return queryClient.getQueryData(queryKey).pages[0].items.map(({ id }) => id);
  }

  it('loses a theme whose sheet answers 404', async () => {
    apiMock.onGet('/sheets/middle').reply(404, buildErrorBody('not_found'));

    await refetchAllQueries();

    expect(await readPersistedThemeIds()).toEqual(['newest', 'oldest']);
  });

  it('loses a recent theme that the offline list omits', async () => {
    apiMock.onGet('/sheets/offline').reply(200, [NEWEST_SUMMARY, OLDEST_SUMMARY]);

    await refetchAllQueries();

    expect(await readPersistedThemeIds()).toEqual(['newest', 'oldest']);
  });

  it('keeps a theme that is too old for the offline list', async () => {
    apiMock.onGet('/sheets/offline').reply(200, [NEWEST_SUMMARY, MIDDLE_SUMMARY]);

    await refetchAllQueries();

    expect(await readPersistedThemeIds()).toEqual(['newest', 'middle', 'oldest']);
  });

  it('keeps an omitted theme that is newer only than a bookmark', async () => {
    const bookmarkedSummary = { ...OLDEST_SUMMARY, bookmarked: true };
    apiMock.onGet('/sheets/offline').reply(200, [NEWEST_SUMMARY, bookmarkedSummary]);

    await refetchAllQueries();

    expect(await readPersistedThemeIds()).toEqual(['newest', 'middle', 'oldest']);
  });
});
