const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Anything but digits and Latin or Greek letters. */
const WORD_SEPARATORS = /[^0-9a-zα-ω]+/;

function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

/** The offline search: each word of `searchText` must start a word of `title`. */
export function matchesTitle(title: string, searchText: string): boolean {
  const titleWords = splitSearchWords(title);
  const prefixes = splitSearchWords(searchText);
  return (
    prefixes.length > 0 &&
    prefixes.every((prefix) => titleWords.some((word) => word.startsWith(prefix)))
  );
}
