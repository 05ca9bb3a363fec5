export const buildAccount = (overrides = {}) => ({
  id: '00000000-0000-4000-8000-000000000001',
  email: 'camille@example.org',
  displayName: 'Camille R.',
  profession: 'pharmacist',
  role: 'learner',
  verification: 'approved',
  submittedAt: null,
  rejectReason: null,
  access: 'full',
  ...overrides,
});

export const buildSubmission = (overrides = {}) => ({
  id: 'submission-1',
  userId: '00000000-0000-4000-8000-000000000002',
  displayName: 'Idris B.',
  profession: 'student',
  submissionNumber: 1,
  submittedAt: '2027-01-04T09:00:00Z',
  previousRejection: null,
  ...overrides,
});
