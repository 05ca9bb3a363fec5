import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { buildQuestionDraft } from '../../../test/editorFixtures';
import { listRequestBodies, renderEditor, runAutosave } from '../../../test/renderEditor';
import { QuestionImportScreen } from './QuestionImportScreen';

async function checkPastedText({ stems = [], error = null }) {
  apiMock
    .onPost('/staff/question-imports')
    .reply(200, { questions: stems.map(buildQuestionDraft), error });
  await renderEditor(QuestionImportScreen, { params: { kind: 'synthesis' } });
  fireEvent.changeText(screen.getByLabelText('Questions in Aiken format'), 'Pasted text');
  await userEvent.press(screen.getByRole('button', { name: 'Check questions' }));
  await screen.findByText(error ? /Nothing was imported/ : stems[0]);
  await runAutosave();
}

it('saves nothing while the parsed questions are under review', async () => {
  await checkPastedText({ stems: ['Imported'] });

  expect(listRequestBodies('put')).toEqual([]);
});

it('adds the parsed questions after the existing ones', async () => {
  await checkPastedText({ stems: ['Imported'] });

  await userEvent.press(screen.getByRole('button', { name: 'Add to quiz' }));
  await runAutosave();

  expect(listRequestBodies('put')[0].content.questions).toMatchObject([
    { stem: 'Which dose?' },
    { stem: 'Imported' },
  ]);
});

it('refuses more questions than the quiz has room for', async () => {
  await checkPastedText({ stems: ['First', 'Second', 'Third'] });

  expect(screen.getByText(/has room for 2 more/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to quiz' })).toBeDisabled();
});

it('names the line and cause of an error and keeps the text', async () => {
  await checkPastedText({
    error: { lineNumber: 4, lineExcerpt: 'ANSWER: D', cause: 'answer_out_of_range' },
  });

  expect(screen.getByText(/Line 4: “ANSWER: D” The answer names a letter/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Pasted text')).toBeOnTheScreen();
});
