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
