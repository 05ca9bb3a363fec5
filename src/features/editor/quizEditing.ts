import { v4 as generateUuid } from 'uuid';

import type { OptionDraft, QuestionDraft, QuizDraft } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { countCharacters } from '../../shared/text/validation';

export function createOption(): OptionDraft {
  return { optionKey: generateUuid(), text: '', correct: false };
}

export function createQuestion(): QuestionDraft {
  return {
    questionKey: generateUuid(),
    stem: '',
    multiple: false,
    options: [createOption(), createOption()],
    explanation: '',
    points: 1,
  };
}

export function isQuestionBlank({ stem, explanation, options }: QuestionDraft): boolean {
  return stem === '' && explanation === '' && options.every(({ text }) => text === '');
}

export function isQuestionTooLong({ stem, explanation, options }: QuestionDraft): boolean {
  return (
    countCharacters(stem) > TEXT_LIMITS.QuestionStem.maxLength ||
    countCharacters(explanation) > TEXT_LIMITS.QuestionExplanation.maxLength ||
    options.some(({ text }) => countCharacters(text) > TEXT_LIMITS.OptionText.maxLength)
  );
}

export function appendQuestions(
  { questions }: QuizDraft,
  newQuestions: QuestionDraft[],
): QuizDraft {
  return { questions: [...questions, ...newQuestions] };
}

export function patchQuestion(
  { questions }: QuizDraft,
  questionKey: string,
  changes: Partial<QuestionDraft>,
): QuizDraft {
  return {
    questions: questions.map((question) =>
      question.questionKey === questionKey ? { ...question, ...changes } : question,
    ),
  };
}

export function removeQuestion({ questions }: QuizDraft, questionKey: string): QuizDraft {
  return { questions: questions.filter((question) => question.questionKey !== questionKey) };
}

export function moveQuestion(quiz: QuizDraft, fromIndex: number, toIndex: number): QuizDraft {
  const questions = [...quiz.questions];
  const movedQuestions = questions.splice(fromIndex, 1);
  questions.splice(toIndex, 0, ...movedQuestions);
  return { questions };
}

/** Toggles the option of a multiple-choice question, or makes it the only correct one. */
export function markOption({ multiple, options }: QuestionDraft, optionKey: string): OptionDraft[] {
  return options.map((option) => {
    if (option.optionKey === optionKey) {
      return { ...option, correct: multiple ? !option.correct : true };
    }
    return multiple ? option : { ...option, correct: false };
  });
}
