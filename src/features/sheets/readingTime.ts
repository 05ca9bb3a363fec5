const WORDS_PER_MINUTE = 160;

export function estimateReadingMinutes(bodyHtml: string): number {
  const words = bodyHtml
    .replace(/<[^>]*>/g, ' ')
    .trim()
    .split(/\s+/);
  return Math.ceil(words.length / WORDS_PER_MINUTE);
}
