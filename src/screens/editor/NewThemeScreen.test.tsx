import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildEditorTheme } from '../../../test/editorFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { NewThemeScreen } from './NewThemeScreen';

async function renderForm() {
  apiMock.onGet('/staff/weeks').reply(200, [
    { weekStart: '2024-01-08', weekOffset: 1, theme: buildEditorTheme() },
    { weekStart: '2024-01-15', weekOffset: 2, theme: null },
  ]);
  await renderScreen(NewThemeScreen, { params: {} });
  await screen.findByText('Free');
}

it('disables a week that has a theme', async () => {
  await renderForm();

  expect(screen.getByRole('radio', { name: /SGLT2 inhibitors/ })).toBeDisabled();
});

it('requires a title and a week', async () => {
  await renderForm();

  await userEvent.press(screen.getByRole('button', { name: 'Create theme' }));

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a week.')).toBeOnTheScreen();
});

it('keeps the title when the week has just been taken', async () => {
  apiMock.onPost('/staff/themes').reply(409, buildErrorBody('week_taken'));
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Beta blockers');
  await userEvent.press(screen.getByRole('radio', { name: /Free/ }));

  await userEvent.press(screen.getByRole('button', { name: 'Create theme' }));

  expect(await screen.findByText('That week already has a theme.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Beta blockers');
});
