import { countCharacters, validateLength } from './validation';

const LIMITS = { minLength: 2, maxLength: 4 };

it('counts a character outside the basic plane once', () => {
  expect(countCharacters('𝛽1')).toBe(2);
});

it('does not count surrounding white space', () => {
  expect(countCharacters('\n µg \u00a0')).toBe(2);
});

it.each([
  [' ', 'Fill in this field.'],
  ['a', 'Use at least 2 characters.'],
  ['ab', undefined],
  ['abcd', undefined],
  ['abcde', 'Use at most 4 characters.'],
])('validates %p as %p', (text, expectedMessage) => {
  expect(validateLength(text, LIMITS)).toBe(expectedMessage);
});
