export const buildMember = (overrides = {}) => ({
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Noor L.',
  profession: 'nurse',
  isTrainer: false,
  ...overrides,
});

const buildPost = () => ({
  author: buildMember(),
  isOwn: false,
  hidden: false,
  createdAt: '2020-01-06T12:00:00Z',
  editedAt: null,
});

export const buildThread = (overrides = {}) => ({
  ...buildPost(),
  id: 'thread-1',
  themeId: 'theme-1',
  kind: 'question',
  title: 'Renal dosing',
  body: 'Which estimate do you use?',
  replyCount: 0,
  ...overrides,
});

export const buildReply = (overrides = {}) => ({
  ...buildPost(),
  id: 'reply-1',
  threadId: 'thread-1',
  body: 'Cockcroft-Gault.',
  ...overrides,
});

export const buildReportedPost = (overrides = {}) => ({
  id: 'reply-1',
  postType: 'reply',
  state: 'open',
  stateChangedAt: '2020-01-06T12:00:00Z',
  reasons: [{ reason: 'unsafeAdvice', count: 2 }],
  reportedTexts: [{ title: null, body: 'Double the dose.' }],
  editedText: null,
  author: buildMember(),
  isAuthorSuspended: false,
  themeTitle: 'Statins',
  threadId: 'thread-1',
  threadTitle: 'Renal dosing',
  ...overrides,
});
