export const buildQuiz = (overrides = {}) => ({
  id: 'quiz',
  themeId: 'theme',
  kind: 'synthesis',
  version: 1,
  questionCount: 6,
  attemptCount: 0,
  bestScore: null,
  validated: false,
  openAnswerCount: null,
  ...overrides,
});

export const buildTheme = (overrides = {}) => ({
  id: 'theme',
  title: 'Statins',
  category: 'drugClass',
  weekStart: '2027-01-04',
  isCurrentWeek: true,
  quizzes: [buildQuiz()],
  revisionStatus: null,
  ...overrides,
});

export const buildQuestion = (id, overrides = {}) => ({
  id,
  stem: `Stem of ${id}`,
  multiple: false,
  options: ['a', 'b', 'c', 'd'].map((letter) => ({
    id: `${id}-${letter}`,
    text: `Option ${letter.toUpperCase()}`,
  })),
  ...overrides,
});

export const buildAnswer = (questionId, feedbackOverrides = {}) => ({
  questionId,
  runningScore: 50,
  scoreGain: 50,
  feedback: {
    outcome: 'correct',
    selectedOptionIds: [`${questionId}-a`],
    correctOptionIds: [`${questionId}-a`],
    explanation: `Explanation of ${questionId}`,
    peerRates: null,
    answerChange: null,
    ...feedbackOverrides,
  },
});

export const buildResult = (overrides = {}) => ({
  score: 83,
  validated: true,
  previousBestScore: null,
  finishedAt: '2027-01-05T10:00:00Z',
  ...overrides,
});

export const buildAttempt = (overrides = {}) => ({
  id: 'attempt',
  quizId: 'quiz',
  quizKind: 'synthesis',
  themeId: 'theme',
  themeTitle: 'Statins',
  withdrawn: false,
  questions: [buildQuestion('q1'), buildQuestion('q2')],
  answers: [],
  result: null,
  ...overrides,
});

export const buildCurrentAnswer = (overrides = {}) => ({
  stem: 'Stem of q1',
  optionTexts: ['10 mg'],
  explanation: 'Current explanation',
  ...overrides,
});
