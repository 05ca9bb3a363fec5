import { act, screen, userEvent } from '@testing-library/react-native';

import { buildQuestionDraft, THEME_ID } from '../../../test/editorFixtures';
import { listRequestBodies, renderEditor, runAutosave } from '../../../test/renderEditor';
import { readEdit, writeEdit } from '../../features/editor/localEdits';
import { EditConflictScreen } from './EditConflictScreen';

const EDIT = {
  themeId: THEME_ID,
  part: 'synthesis',
  baseDigest: 'outdated-digest',
  content: { questions: [buildQuestionDraft(), buildQuestionDraft('Mine')] },
  failure: 'conflict',
};

async function renderConflict() {
  const { store } = await renderEditor(EditConflictScreen, { params: { part: EDIT.part } });
  act(() => writeEdit(store, EDIT));
  return store;
}

it('marks only the questions that differ', async () => {
  await renderConflict();

  expect(screen.getAllByText('Differs')).toHaveLength(1);
});

it('saves the local version over the one that was compared', async () => {
  await renderConflict();

  await userEvent.press(screen.getByRole('button', { name: 'Keep my version' }));
  await runAutosave();

  expect(listRequestBodies('put')).toEqual([{ baseDigest: 'part-digest', content: EDIT.content }]);
});

it('drops the local version in favour of the other trainer’s', async () => {
  const store = await renderConflict();

  await userEvent.press(screen.getByRole('tab', { name: 'Theirs' }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep their version' }));

  expect(readEdit(store, EDIT)).toBeUndefined();
});
