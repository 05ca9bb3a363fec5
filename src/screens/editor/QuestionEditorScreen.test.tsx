import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildQuestionDraft } from '../../../test/editorFixtures';
import { listRequestBodies, renderEditor, runAutosave } from '../../../test/renderEditor';
import { QuestionEditorScreen } from './QuestionEditorScreen';

const QUESTION = buildQuestionDraft();

const renderQuestion = (questionKey = QUESTION.questionKey) =>
  renderEditor(QuestionEditorScreen, { params: { kind: 'synthesis', questionKey } });

it('keeps the question and option keys through an edit', async () => {
  await renderQuestion();

  fireEvent.changeText(screen.getByLabelText('Question 1'), 'Which daily dose?');
  fireEvent.changeText(screen.getByLabelText('Option B'), '10 mg');
  await runAutosave();

  const [firstOption, secondOption] = QUESTION.options;
  expect(listRequestBodies('put')[0].content.questions).toEqual([
    {
      ...QUESTION,
      stem: 'Which daily dose?',
      options: [firstOption, { ...secondOption, text: '10 mg' }],
    },
  ]);
});

it('moves the correct mark of a single-choice question', async () => {
  await renderQuestion();

  await userEvent.press(screen.getByRole('radio', { name: 'Option B is correct' }));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Option B is correct');
});

it('adds a correct mark to a multiple-choice question', async () => {
  await renderQuestion();

  await userEvent.press(screen.getByRole('tab', { name: 'Multiple choice' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Option B is correct' }));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

it.each([
  ['250', '100'],
  ['1.5', '1'],
  ['', ''],
])('shows typed points %j as %j', async (typedText, expectedText) => {
  await renderQuestion();

  fireEvent.changeText(screen.getByLabelText('Points'), typedText);

  expect(screen.getByLabelText('Points')).toHaveDisplayValue(expectedText);
});

it('explains that another trainer removed the question', async () => {
  await renderQuestion('unknown key');

  expect(screen.getByText('This question was removed')).toBeOnTheScreen();
});
