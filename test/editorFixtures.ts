export const THEME_ID = '00000000-0000-4000-8000-0000000000e1';
export const DRAFT_PATH = `/staff/themes/${THEME_ID}`;

export const buildEditorTheme = (overrides = {}) => ({
  id: THEME_ID,
  title: 'SGLT2 inhibitors',
  category: 'drugClass',
  weekStart: '2024-01-08',
  status: 'draft',
  isReleased: false,
  ...overrides,
});

export const buildQuestionDraft = (stem = 'Which dose?') => ({
  questionKey: `key of ${stem}`,
  stem,
  multiple: false,
  options: [
    { optionKey: 'option-1', text: '5 mg', correct: true },
    { optionKey: 'option-2', text: '50 mg', correct: false },
  ],
  explanation: 'The usual dose.',
  points: 1,
});

/** A complete, approved draft. `state` applies to each of its three parts. */
export function buildThemeDraft({ theme, contents, state, blockers = [], ...overrides } = {}) {
  const partState = {
    digest: 'part-digest',
    isPublished: false,
    approval: { displayName: 'Dr Okafor', timestamp: '2024-01-02T10:00:00Z' },
    lastEdit: null,
    ...state,
  };
  return {
    theme: buildEditorTheme(theme),
    digest: 'theme-digest',
    contents: {
      synthesis: { questions: [buildQuestionDraft()] },
      practical: { questions: [buildQuestionDraft('Which patient?')] },
      sheet: { bodyMarkdown: 'Original', bibliography: [] },
      ...contents,
    },
    states: { synthesis: partState, practical: partState, sheet: partState },
    checklist: { blockers, warnings: [] },
    canPublish: blockers.length === 0,
    limits: { maxQuestionCount: 3, maxOptionCount: 10, maxBibEntryCount: 30, maxPoints: 100 },
    ...overrides,
  };
}
