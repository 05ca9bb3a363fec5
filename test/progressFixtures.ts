export const buildProgress = (overrides = {}) => ({
  cumulativeScore: 948,
  averageScore: 79,
  improvementRate: 32,
  quizCount: 12,
  retakenCount: 4,
  validatedCount: 9,
  validationThreshold: 70,
  attemptCount: 16,
  ...overrides,
});

/** One attempt a day from 1 March 2024, oldest first. */
export const buildTimeline = (scores) =>
  scores.map((score, index) => ({
    attemptId: `attempt-${index}`,
    themeId: `0000${index}`,
    themeTitle: `Theme ${index}`,
    themeCategory: 'drugClass',
    quizKind: 'synthesis',
    score,
    validated: score > 70,
    finishedAt: new Date(2024, 2, 1 + index, 12).toISOString(),
  }));
