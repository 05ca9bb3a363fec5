import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildThemeDraft, DRAFT_PATH, THEME_ID } from '../../../test/editorFixtures';
import { listRequestBodies, renderEditor } from '../../../test/renderEditor';
import { writeEdit } from '../../features/editor/localEdits';
import { ThemeEditorScreen } from './ThemeEditorScreen';

const BLOCKED_DRAFT = buildThemeDraft({
  blockers: [{ part: 'practical', index: 0, problem: 'no_correct_option' }],
});
const REVISION = buildThemeDraft({ theme: { status: 'revising', isReleased: true } });

const getButton = (name) => screen.getByRole('button', { name });

it('disables Publish while the checklist has a blocker', async () => {
  await renderEditor(ThemeEditorScreen, { draft: BLOCKED_DRAFT });

  expect(getButton('Publish')).toBeDisabled();
});

it('disables Publish while an edit is unsaved', async () => {
  const { store } = await renderEditor(ThemeEditorScreen);
  expect(getButton('Publish')).toBeEnabled();

  act(() => writeEdit(store, { themeId: THEME_ID, part: 'practical', content: { questions: [] } }));

  expect(getButton('Publish')).toBeDisabled();
});

it('opens the question that a blocker names', async () => {
  const { navigationActions } = await renderEditor(ThemeEditorScreen, { draft: BLOCKED_DRAFT });

  await userEvent.press(getButton(/Practical Q1 has no correct option/));

  expect(navigationActions[0].payload).toMatchObject({
    name: 'QuestionEditor',
    params: { kind: 'practical', questionKey: 'key of Which patient?' },
  });
});

it('asks for a change note before publishing a revision', async () => {
  await renderEditor(ThemeEditorScreen, { draft: REVISION });

  await userEvent.press(getButton('Publish now'));

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(listRequestBodies('post')).toEqual([]);
});

it('publishes the draft that the trainer saw, not a refreshed one', async () => {
  const { queryClient } = await renderEditor(ThemeEditorScreen, { draft: REVISION });
  fireEvent.changeText(screen.getByLabelText('What changed?'), 'Dose corrected');
  apiMock.onGet(DRAFT_PATH).reply(200, { ...REVISION, digest: 'newer-digest' });
  apiMock.onPost(`${DRAFT_PATH}/publish`).reply(409, buildErrorBody('edit_conflict'));
  await act(() => queryClient.invalidateQueries({ queryKey: ['editor'] }));

  await userEvent.press(getButton('Publish now'));

  expect(await screen.findByText(/has changed since you opened it/)).toBeOnTheScreen();
  expect(listRequestBodies('post')).toEqual([
    { digest: 'theme-digest', changeNote: 'Dose corrected' },
  ]);
});

it('confirms a publication whose first response was lost', async () => {
  await renderEditor(ThemeEditorScreen);
  const publishedDraft = buildThemeDraft({ theme: { status: 'published', isReleased: true } });
  apiMock.onGet(DRAFT_PATH).reply(200, publishedDraft);
  apiMock.onPost(`${DRAFT_PATH}/publish`).reply(409, buildErrorBody('edit_conflict'));

  await userEvent.press(getButton('Publish now'));

  expect(await screen.findByText('Theme published')).toBeOnTheScreen();
});

it('does not offer to schedule a released theme when the phone’s date is behind', async () => {
  const theme = { ...REVISION.theme, weekStart: '2199-01-07' };

  await renderEditor(ThemeEditorScreen, { draft: { ...REVISION, theme } });

  expect(getButton('Publish now')).toBeOnTheScreen();
});

it('links a released theme to its question statistics', async () => {
  const { navigationActions } = await renderEditor(ThemeEditorScreen, { draft: REVISION });

  await userEvent.press(getButton('Question statistics'));

  expect(navigationActions[0].payload).toMatchObject({
    name: 'QuestionStatistics',
    params: { themeId: THEME_ID },
  });
});

it('deletes a draft after confirmation', async () => {
  apiMock.onDelete(DRAFT_PATH).reply(204);
  await renderEditor(ThemeEditorScreen);

  await userEvent.press(getButton('Delete draft'));
  await userEvent.press(getButton('Delete'));

  expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
});

it('confirms the deletion of a draft that is already deleted', async () => {
  apiMock.onDelete(DRAFT_PATH).reply(404, buildErrorBody('not_found'));
  await renderEditor(ThemeEditorScreen);

  await userEvent.press(getButton('Delete draft'));
  await userEvent.press(getButton('Delete'));

  expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
});
