import { Fragment, type ReactElement } from 'react';
import { Line, Text } from 'react-native-svg';

import { calculateY, MAX_SCORE, type PlotArea } from '../../features/progress/chartGeometry';
import type { HistoryEntry } from '../../shared/api/generated/api.schemas';
import { formatShortDate } from '../../shared/text/dates';
import { FONT_FAMILIES } from '../../shared/tokens/typography';
import { useColors } from '../../shared/tokens/useColors';

const FONT_SIZE = 12;
const MIN_WIDTH_FOR_THREE_DATES = 260;

type DateTick = { label: string; x: number; textAnchor: 'start' | 'middle' | 'end' };

/** The dates of the first, middle and last entries, each shown once. */
function listDateTicks(entries: HistoryEntry[], { left, right }: PlotArea): DateTick[] {
  const createTick = (fraction: number, textAnchor: DateTick['textAnchor']): DateTick => {
    const entry = entries[Math.round(fraction * (entries.length - 1))];
    const label = entry ? formatShortDate(entry.finishedAt) : '';
    return { label, x: left + fraction * (right - left), textAnchor };
  };
  const first = createTick(0, 'start');
  const middle = createTick(0.5, 'middle');
  const last = createTick(1, 'end');

  if (first.label === last.label) {
    return [middle];
  }
  const hasMiddleTick =
    right - left >= MIN_WIDTH_FOR_THREE_DATES && ![first.label, last.label].includes(middle.label);
  return hasMiddleTick ? [first, middle, last] : [first, last];
}

type ScoreAxesProps = { entries: HistoryEntry[]; threshold: number; area: PlotArea };

export const ScoreAxes = ({ entries, threshold, area }: ScoreAxesProps): ReactElement => {
  const colors = useColors();
  return (
    <>
      {[0, threshold, MAX_SCORE].map((score) => {
        const y = calculateY(score, area);
        const isThreshold = score === threshold;
        return (
          <Fragment key={score}>
            <Line
              x1={area.left}
              x2={area.right}
              y1={y}
              y2={y}
              stroke={isThreshold ? colors.success : colors.track}
              strokeDasharray={isThreshold ? [4, 4] : undefined}
            />
            <Text
              y={y + FONT_SIZE / 3}
              fontFamily={isThreshold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
              fontSize={FONT_SIZE}
              fill={isThreshold ? colors.successText : colors.textSecondary}
            >
              {String(score)}
            </Text>
          </Fragment>
        );
      })}
      {listDateTicks(entries, area).map(({ label, x, textAnchor }) => (
        <Text
          key={textAnchor}
          x={x}
          y={area.bottom + 20}
          textAnchor={textAnchor}
          fontFamily={FONT_FAMILIES.regular}
          fontSize={FONT_SIZE}
          fill={colors.textSecondary}
        >
          {label}
        </Text>
      ))}
    </>
  );
};
