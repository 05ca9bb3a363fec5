export type Point = { x: number; y: number };

export type PlotArea = { left: number; right: number; top: number; bottom: number };

export const MAX_SCORE = 100;

/** Share of all points that the moving average takes from each side of a point. */
const SMOOTHING_RADIUS_RATIO = 0.06;

export function calculateY(score: number, { top, bottom }: PlotArea): number {
  return bottom - (score / MAX_SCORE) * (bottom - top);
}

/** Spaces `scores` evenly, so that attempts made minutes apart do not overlap. One is centred. */
export function layOutScores(scores: number[], area: PlotArea): Point[] {
  return scores.map((score, index) => {
    const fraction = scores.length === 1 ? 0.5 : index / (scores.length - 1);
    return { x: area.left + fraction * (area.right - area.left), y: calculateY(score, area) };
  });
}

export function calculateMovingAverage(points: Point[]): Point[] {
  const radius = Math.ceil(points.length * SMOOTHING_RADIUS_RATIO);
  return points.map(({ x }, index) => {
    const samples = points.slice(Math.max(index - radius, 0), index + radius + 1);
    return { x, y: samples.reduce((sum, { y }) => sum + y, 0) / samples.length };
  });
}

/** Horizontal distance dominates, so that a touch above or below a point selects it. */
export function findNearestIndex(points: Point[], touch: Point): number {
  const distances = points.map(({ x, y }) => Math.hypot(x - touch.x, (y - touch.y) / 4));
  return distances.indexOf(Math.min(...distances));
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildLinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** The region between the line through `points` and `baselineY`. */
export function buildAreaPath(points: Point[], baselineY: number): string {
  return `${buildLinePath(points)}V${baselineY}H${points[0]?.x}Z`;
}

/** One path for all `points`, each drawn as a dot by a round line cap. */
export function buildDotsPath(points: Point[]): string {
  return points.map((point) => `M${formatPoint(point)}h0.1`).join('');
}
