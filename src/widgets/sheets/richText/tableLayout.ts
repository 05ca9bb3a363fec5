/** A wider first column is not pinned, because it would hide the others. */
const MAX_PINNED_WIDTH_RATIO = 0.45;

type TableLayout = {
  columnWidths: number[];
  isScrollable: boolean;
  /** The first column stays in view while the others scroll under it. */
  isPinned: boolean;
  snapOffsets?: number[];
};

const sumWidths = (widths: number[]): number => widths.reduce((sum, width) => sum + width, 0);

/**
 * Scrolling under a pinned column stops only at the start of a column. Anywhere else, the pinned
 * column could cover the first digit of a dose.
 */
export function layOutTable(preferredWidths: number[], frameWidth: number): TableLayout {
  const [pinnedWidth = 0, ...otherWidths] = preferredWidths;
  const isScrollable = sumWidths(preferredWidths) > frameWidth;
  if (!isScrollable || pinnedWidth > frameWidth * MAX_PINNED_WIDTH_RATIO) {
    return { columnWidths: preferredWidths, isScrollable, isPinned: false };
  }

  const remainingWidth = frameWidth - pinnedWidth;
  const middleWidths = otherWidths.slice(0, -1).map((width) => Math.min(width, remainingWidth));
  return {
    columnWidths: [pinnedWidth, ...middleWidths, remainingWidth],
    isScrollable: middleWidths.length > 0,
    isPinned: true,
    snapOffsets: otherWidths.map((_, index) => sumWidths(middleWidths.slice(0, index))),
  };
}
