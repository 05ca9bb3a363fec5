import { formatRelativeTime } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-09T15:02:00', 'just now'],
  ['2027-01-09T14:40:00', '20 min ago'],
  ['2027-01-09T12:30:00', '2 h ago'],
  ['2027-01-08T23:00:00', 'yesterday'],
  ['2027-01-05T10:00:00', '5 Jan'],
  ['2026-12-28T10:00:00', '28 Dec 2026'],
])('formats %s as %p', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp)).toBe(expectedText);
});
