import { layOutTable } from './tableLayout';

it('stops scrolling at the start of each column', () => {
  expect(layOutTable([100, 150, 120, 80], 300).snapOffsets).toEqual([0, 150, 270]);
});

it('fits every column beside the pinned one', () => {
  expect(layOutTable([100, 250, 80], 300).columnWidths).toEqual([100, 200, 200]);
});

it('wraps the second of two columns instead of scrolling', () => {
  expect(layOutTable([100, 250], 300).isScrollable).toBe(false);
});

it('does not pin a first column that fills half of the frame', () => {
  expect(layOutTable([150, 150, 150], 300).isPinned).toBe(false);
});
