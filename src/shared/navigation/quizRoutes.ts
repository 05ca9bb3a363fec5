export type QuizRoutes = {
  QuizPlayer: { quizId: string };
  Result: { attemptId: string };
  AnswerReview: { attemptId: string };
  Repetition: undefined;
  RevisionNotice: { themeId: string };
  QuestionStatistics: { themeId: string };
};
