export type QuizRoutes = {
  QuizPlayer: { quizId: string };
  Result: { attemptId: string };
  AnswerReview: { attemptId: string };
  QuestionStatistics: { themeId: string };
};
