export const buildSheetSummary = (overrides = {}) => ({
  themeId: 'theme',
  title: 'Statins',
  category: 'drugClass',
  weekStart: '2027-01-04',
  version: 1,
  revisedAt: '2027-01-06T12:00:00Z',
  bookmarked: false,
  ...overrides,
});

export const buildSheet = (overrides = {}) => ({
  ...buildSheetSummary(),
  bodyHtml: '<p>Check liver function.</p>',
  bibliography: [
    { citation: 'Lipid guideline', sourceLabel: 'Health authority', url: 'https://example.org/a' },
  ],
  ...overrides,
});
