export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
