import { applyMarkdownFormat } from './markdownFormatting';

/** « and » enclose the selection, in the input and in the result. */
function formatMarkedText(format, markedText) {
  const { text, selection } = applyMarkdownFormat(format, {
    text: markedText.replace(/[«»]/g, ''),
    selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
  });
  const { start, end } = selection;
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

it.each([
  ['wraps the selection', 'bold', 'take «twice» daily', 'take **«twice»** daily'],
  ['leaves selected spaces outside', 'bold', 'take« twice »daily', 'take **«twice»** daily'],
  ['unwraps a wrapped selection', 'bold', '**«twice»** daily', '«twice» daily'],
  ['puts the caret between the markers', 'superscript', '10«»/L', '10^{«»}/L'],
  ['marks the line of the caret', 'heading', 'One\nDos«»ing\nTwo', 'One\n## Dosing«»\nTwo'],
  ['marks an empty first line', 'bulletedList', '«»\nTwo', '- «»\nTwo'],
  ['unmarks a marked line', 'heading', '## Dos«»ing', 'Dosing«»'],
  ['numbers each selected line', 'numberedList', '- «One\n- Two»', '1. One\n2. Two«»'],
  ['skips selected blank lines', 'numberedList', '«One\n\nTwo»', '1. One\n\n2. Two«»'],
  ['ignores a selected final line break', 'heading', '«One\n»Two', '## One«»\nTwo'],
  ['keeps a minus sign', 'bulletedList', '-2 SD«»', '- -2 SD«»'],
  ['starts an empty text with a block', 'table', '«»', '| «Column» | Column |\n|---|---|\n|  |  |'],
  [
    'adds a block after the line',
    'warning',
    '«O»ne\nTwo',
    'One\n\n> [!WARNING]\n> «Warning text»\n\nTwo',
  ],
])('%s (%s)', (_description, format, markedText, expectedText) => {
  expect(formatMarkedText(format, markedText)).toBe(expectedText);
});
