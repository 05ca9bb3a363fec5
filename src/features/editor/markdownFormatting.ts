import { i18n } from '../../shared/i18n';

export type TextSelection = { start: number; end: number };
type EditedText = { text: string; selection: TextSelection };

const LINE_MARKER_PATTERN = /^(#{1,3}|-|\d{1,2}\.) /;

const FORMATTERS = {
  heading: (input) => toggleLineMarkers(input, () => '## '),
  bold: (input) => toggleInlineMarkers(input, '**', '**'),
  bulletedList: (input) => toggleLineMarkers(input, () => '- '),
  numberedList: (input) => toggleLineMarkers(input, (index) => `${index + 1}. `),
  warning: (input) =>
    insertBlock(input, '> [!WARNING]\n> ', i18n.t('editor.sheet.warningTemplate'), ''),
  table: (input) => {
    const header = i18n.t('editor.sheet.columnTemplate');
    return insertBlock(input, '| ', header, ` | ${header} |\n|---|---|\n|  |  |`);
  },
  superscript: (input) => toggleInlineMarkers(input, '^{', '}'),
  subscript: (input) => toggleInlineMarkers(input, '_{', '}'),
  link: (input) => toggleInlineMarkers(input, '[', '](https://)'),
} satisfies Record<string, (input: EditedText) => EditedText>;

export type MarkdownFormat = keyof typeof FORMATTERS;

export function applyMarkdownFormat(format: MarkdownFormat, input: EditedText): EditedText {
  return FORMATTERS[format](input);
}

function toggleInlineMarkers(
  { text, selection }: EditedText,
  opening: string,
  closing: string,
): EditedText {
  // A marker next to a space is not markup, and a double tap often selects the trailing space.
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const start = selection.start + selectedText.indexOf(content);
  const before = text.slice(0, start);
  const after = text.slice(start + content.length);

  return before.endsWith(opening) && after.startsWith(closing)
    ? joinAroundSelection(before.slice(0, -opening.length), content, after.slice(closing.length))
    : joinAroundSelection(before + opening, content, closing + after);
}

function toggleLineMarkers(
  { text, selection }: EditedText,
  getMarker: (itemIndex: number) => string,
): EditedText {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  // Selecting a paragraph also selects its line break, which must not mark the following line.
  const selectedLength = text.slice(selection.start, selection.end).trimEnd().length;
  const end = findLineEnd(text, selection.start + selectedLength);
  const lines = text.slice(start, end).split('\n');
  const isItem = (line: string): boolean => line !== '' || lines.length === 1;
  const isMarked = lines.filter(isItem).every((line, index) => line.startsWith(getMarker(index)));
  let itemIndex = 0;
  const newLines = lines.map((line) => {
    const marker = isItem(line) && !isMarked ? getMarker(itemIndex++) : '';
    return marker + line.replace(LINE_MARKER_PATTERN, '');
  });
  return joinAroundSelection(text.slice(0, start) + newLines.join('\n'), '', text.slice(end));
}

/** Inserts a paragraph after the current line and selects its `placeholder`. */
function insertBlock(
  { text, selection }: EditedText,
  opening: string,
  placeholder: string,
  closing: string,
): EditedText {
  const end = findLineEnd(text, selection.end);
  const before = text.slice(0, end).trimEnd();
  const after = text.slice(end).replace(/^\n+/, '');
  return joinAroundSelection(
    before === '' ? opening : `${before}\n\n${opening}`,
    placeholder,
    after === '' ? closing : `${closing}\n\n${after}`,
  );
}

function findLineEnd(text: string, index: number): number {
  const lineBreakIndex = text.indexOf('\n', index);
  return lineBreakIndex === -1 ? text.length : lineBreakIndex;
}

function joinAroundSelection(before: string, selectedText: string, after: string): EditedText {
  return {
    text: before + selectedText + after,
    selection: { start: before.length, end: before.length + selectedText.length },
  };
}
