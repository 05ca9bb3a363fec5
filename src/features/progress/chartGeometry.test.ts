import { calculateMovingAverage, findNearestIndex, layOutScores } from './chartGeometry';

const AREA = { left: 10, right: 310, top: 0, bottom: 200 };

it('centres a single score', () => {
  expect(layOutScores([50], AREA)).toEqual([{ x: 160, y: 100 }]);
});

it('spans the plot area from 0 to 100', () => {
  expect(layOutScores([0, 100], AREA)).toEqual([
    { x: 10, y: 200 },
    { x: 310, y: 0 },
  ]);
});

it('smooths 1,000 alternating scores to their mean', () => {
  const scores = Array.from({ length: 1000 }, (_, index) => (index % 2) * 100);

  const averages = calculateMovingAverage(layOutScores(scores, AREA));

  expect(Math.max(...averages.map(({ y }) => Math.abs(y - 100)))).toBeLessThan(2);
});

it('selects the point above a touch rather than a neighbour at its height', () => {
  const points = layOutScores([0, 100, 0], AREA);

  expect(findNearestIndex(points, { x: 150, y: 200 })).toBe(1);
});

it('selects by height among points that are horizontally adjacent', () => {
  const points = layOutScores([0, 100, 0], { ...AREA, right: 11 });

  expect(findNearestIndex(points, { x: 10, y: 5 })).toBe(1);
});
