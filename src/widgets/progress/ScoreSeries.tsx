import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  buildAreaPath,
  buildDotsPath,
  buildLinePath,
  calculateMovingAverage,
  type Point,
} from '../../features/progress/chartGeometry';
import { useColors } from '../../shared/tokens/useColors';

type ScoreSeriesProps = {
  points: Point[];
  baselineY: number;
  /** Draws the moving average over faint dots, instead of joining the points. */
  isDense: boolean;
};

export const ScoreSeries = memo(
  ({ points, baselineY, isDense }: ScoreSeriesProps): ReactElement => {
    const colors = useColors();
    const gradientId = useId();
    const linePoints = isDense ? calculateMovingAverage(points) : points;
    const dotProps = { d: buildDotsPath(points), fill: 'none', strokeLinecap: 'round' } as const;

    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={isDense ? 0.1 : 0.25} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={buildAreaPath(linePoints, baselineY)} fill={`url(#${gradientId})`} />
        {isDense && <Path {...dotProps} stroke={colors.accent} strokeWidth={3} opacity={0.4} />}
        <Path
          d={buildLinePath(linePoints)}
          fill="none"
          stroke={isDense ? colors.accentText : colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {!isDense && (
          <>
            <Path {...dotProps} stroke={colors.accent} strokeWidth={9} />
            <Path {...dotProps} stroke={colors.surface} strokeWidth={5} />
          </>
        )}
      </>
    );
  },
);
