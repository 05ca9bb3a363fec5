import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildThemeDraft, DRAFT_PATH } from '../../../test/editorFixtures';
import { listRequestBodies, renderEditor, runAutosave } from '../../../test/renderEditor';
import { SheetEditorScreen } from './SheetEditorScreen';

const SHEET_PATH = `${DRAFT_PATH}/sheet`;

const buildSheetDraft = (bodyMarkdown) =>
  buildThemeDraft({ contents: { sheet: { bodyMarkdown, bibliography: [] } } });
const getInput = () => screen.getByLabelText('Sheet text');

async function typeSheetText(text) {
  await renderEditor(SheetEditorScreen, { params: { tab: 'text' } });
  fireEvent.changeText(getInput(), text);
}

it('saves typed text automatically', async () => {
  apiMock.onPut(SHEET_PATH).reply(200, buildSheetDraft('Edited'));
  await typeSheetText('Edited');

  await runAutosave();

  expect(listRequestBodies('put')).toMatchObject([
    { baseDigest: 'part-digest', content: { bodyMarkdown: 'Edited' } },
  ]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('keeps a trailing line break that the server trims', async () => {
  apiMock.onPut(SHEET_PATH).reply(200, buildSheetDraft('Edited'));
  await typeSheetText('Edited\n');

  await runAutosave();

  expect(getInput().props.value).toBe('Edited\n');
});

it('retries a failed save', async () => {
  await typeSheetText('Edited');
  await runAutosave();
  expect(screen.getByText(/we’ll keep trying/)).toBeOnTheScreen();
  apiMock.onPut(SHEET_PATH).reply(200, buildSheetDraft('Edited'));

  await runAutosave();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('saves offline edits on reconnection', async () => {
  apiMock.onPut(SHEET_PATH).reply(200, buildSheetDraft('Edited'));
  onlineManager.setOnline(false);
  await typeSheetText('Edited');
  await runAutosave();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  await runAutosave();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('keeps the local text after a conflict', async () => {
  apiMock.onPut(SHEET_PATH).reply(409, buildErrorBody('edit_conflict'));
  await typeSheetText('Mine');
  apiMock.onGet(DRAFT_PATH).reply(200, buildSheetDraft('Theirs'));

  await runAutosave();

  expect(getInput()).toHaveDisplayValue('Mine');
  expect(screen.getByRole('button', { name: 'Compare and choose' })).toBeOnTheScreen();
});

it('resumes saving once overlong text is shortened', async () => {
  apiMock.onPut(SHEET_PATH).reply(422, buildErrorBody('validation_failed'));
  await typeSheetText('x'.repeat(20_001));
  await runAutosave();
  expect(screen.getByText('Use at most 20,000 characters.')).toBeOnTheScreen();
  apiMock.onPut(SHEET_PATH).reply(200, buildSheetDraft('Short'));

  fireEvent.changeText(getInput(), 'Short');
  await runAutosave();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('formats the selected text', async () => {
  await typeSheetText('twice daily');
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 5 } } });

  await userEvent.press(screen.getByRole('button', { name: 'Bold' }));

  expect(getInput()).toHaveDisplayValue('**twice** daily');
});

it('turns autocorrection off', async () => {
  await typeSheetText('');

  expect(getInput().props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none' });
});

it('shows an invalid link under its field', async () => {
  const bibliography = [{ citation: 'Guideline', sourceLabel: 'Agency', url: 'example.org' }];
  const draft = buildThemeDraft({
    contents: { sheet: { bodyMarkdown: '', bibliography } },
    blockers: [{ part: 'sheet', index: 0, problem: 'invalid_url' }],
  });

  await renderEditor(SheetEditorScreen, { draft, params: { tab: 'bibliography' } });

  expect(screen.getByRole('alert')).toHaveTextContent(/starts with https/);
});
