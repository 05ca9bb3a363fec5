import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { buildEditorTheme } from '../../../test/editorFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { EditorThemesScreen } from './EditorThemesScreen';

function mockNextWeek(theme) {
  apiMock.onGet('/staff/themes').reply(200, buildPage(theme ? [theme] : []));
  apiMock.onGet('/staff/weeks/next').reply(200, { weekStart: '2024-01-08', weekOffset: 1, theme });
}

it('offers to create the theme of an empty next week', async () => {
  mockNextWeek(null);
  const { navigationActions } = await renderScreen(EditorThemesScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Create next week’s theme' }));

  expect(navigationActions[0].payload).toMatchObject({
    name: 'NewTheme',
    params: { weekStart: '2024-01-08' },
  });
});

it('warns that next week is still a draft', async () => {
  mockNextWeek(buildEditorTheme());

  await renderScreen(EditorThemesScreen);

  expect(await screen.findByText('Next week isn’t published.')).toBeOnTheScreen();
});

it('shows no notice once next week is scheduled', async () => {
  mockNextWeek(buildEditorTheme({ status: 'scheduled' }));

  await renderScreen(EditorThemesScreen);

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  expect(screen.queryByText(/Next week/)).toBeNull();
});
