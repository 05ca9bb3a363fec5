import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type {
  AnswerPreview,
  QuestionDraft,
  QuestionPrompt,
  QuizDraft,
} from '../../shared/api/generated/api.schemas';
import { previewAnswer } from '../../shared/api/generated/authoring';
import { showErrorToast } from '../../shared/ui/toast';

type QuizPreview = {
  /** Undefined after the last question. */
  question: QuestionPrompt | undefined;
  questionIndex: number;
  /** One entry per question; undefined for a skipped or unanswered one. */
  answers: (AnswerPreview | undefined)[];
  runningScore: number;
  isGrading: boolean;
  gradeSelection: (optionIds: string[]) => void;
  showNextQuestion: () => void;
};

function convertToPrompt({ questionKey, stem, multiple, options }: QuestionDraft): QuestionPrompt {
  return {
    id: questionKey,
    stem,
    multiple,
    options: options.map(({ optionKey, text }) => ({ id: optionKey, text })),
  };
}

/** Steps through a draft quiz. The server grades each answer and records nothing. */
export function useQuizPreview(content: QuizDraft): QuizPreview {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answersByIndex, setAnswersByIndex] = useState<Record<number, AnswerPreview>>({});
  const answers = content.questions.map((_, index) => answersByIndex[index]);
  const question = content.questions[questionIndex];

  const gradeMutation = useMutation({
    mutationFn: (optionIds: string[]) => {
      const earlierSelections = answers
        .slice(0, questionIndex)
        .map((answer) => answer?.feedback.selectedOptionIds ?? []);
      return previewAnswer({ content, selections: [...earlierSelections, optionIds] });
    },
    onSuccess: (answer) => setAnswersByIndex({ ...answersByIndex, [questionIndex]: answer }),
    onError: showErrorToast,
  });

  return {
    question: question && convertToPrompt(question),
    questionIndex,
    answers,
    runningScore: answers.filter(Boolean).at(-1)?.runningScore ?? 0,
    isGrading: gradeMutation.isPending,
    gradeSelection: gradeMutation.mutate,
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
  };
}
