import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { buildQuestionDraft, buildThemeDraft } from '../../../test/editorFixtures';
import { listRequestBodies, renderEditor, runAutosave } from '../../../test/renderEditor';
import { QuizEditorScreen } from './QuizEditorScreen';

const FIRST_QUESTION = buildQuestionDraft('First');
const SECOND_QUESTION = buildQuestionDraft('Second');

function renderQuiz() {
  apiMock.onPut().reply(200, buildThemeDraft());
  const draft = buildThemeDraft({
    contents: { synthesis: { questions: [FIRST_QUESTION, SECOND_QUESTION] } },
    state: { approval: null },
  });
  return renderEditor(QuizEditorScreen, { draft, params: { kind: 'synthesis' } });
}

it('reorders questions without changing their keys', async () => {
  await renderQuiz();

  await userEvent.press(screen.getByRole('button', { name: 'Move question 1 down' }));
  await runAutosave();

  expect(listRequestBodies('put')[0].content.questions).toEqual([SECOND_QUESTION, FIRST_QUESTION]);
});

it('deletes a question after confirmation', async () => {
  await renderQuiz();

  await userEvent.press(screen.getByRole('button', { name: 'Delete question 1' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await runAutosave();

  expect(listRequestBodies('put')[0].content.questions).toEqual([SECOND_QUESTION]);
});

it('approves the content on screen by its digest', async () => {
  await renderQuiz();

  await userEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText(/Recorded by Dr Okafor/)).toBeOnTheScreen();
  expect(listRequestBodies('put')).toEqual([{ digest: 'part-digest', approved: true }]);
});

it('offers no approval while an edit is unsaved', async () => {
  await renderQuiz();

  await userEvent.press(screen.getByRole('button', { name: 'Move question 2 up' }));

  expect(screen.queryByRole('switch')).toBeNull();
});
