import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { findNearestIndex, layOutScores, type Point } from '../../features/progress/chartGeometry';
import { buildChartLabel } from '../../features/progress/historyText';
import type { HistoryEntry } from '../../shared/api/generated/api.schemas';
import { useColors } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { ScoreAxes } from './ScoreAxes';
import { ScoreSeries } from './ScoreSeries';

export const CHART_HEIGHT = 180;
const INSETS = { left: 34, right: 10, top: 10, bottom: 24 };
/** With more points than this, their markers would overlap on a small phone. */
const MAX_JOINED_POINT_COUNT = 24;

type SelectionMarkerProps = { point: Point; baselineY: number };

const SelectionMarker = ({ point: { x, y }, baselineY }: SelectionMarkerProps): ReactElement => {
  const { accent, accentText, surface } = useColors();
  return (
    <>
      <Line x1={x} x2={x} y1={y} y2={baselineY} stroke={accent} opacity={0.5} />
      <Circle cx={x} cy={y} r={10} fill={accent} opacity={0.25} />
      <Circle cx={x} cy={y} r={5.5} fill={accentText} stroke={surface} strokeWidth={2} />
    </>
  );
};

type ScoreChartProps = {
  /** Oldest first; at least one. */
  entries: HistoryEntry[];
  threshold: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

export const ScoreChart = ({
  entries,
  threshold,
  selectedIndex,
  onSelect,
}: ScoreChartProps): ReactElement => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);

  const area = useMemo(
    () => ({ ...INSETS, right: width - INSETS.right, bottom: CHART_HEIGHT - INSETS.bottom }),
    [width],
  );
  const points = useMemo(() => {
    const scores = entries.map(({ score }) => score);
    return layOutScores(scores, area);
  }, [area, entries]);
  const selectedPoint = points[selectedIndex];
  const isDense = entries.length > MAX_JOINED_POINT_COUNT;

  // A scroll that starts on the chart takes over the touch, which is then never released here.
  const selectNearestPoint = ({ nativeEvent }: GestureResponderEvent): void =>
    onSelect(findNearestIndex(points, { x: nativeEvent.locationX, y: nativeEvent.locationY }));

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={buildChartLabel(entries)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestPoint}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <ScoreAxes entries={entries} threshold={threshold} area={area} />
            <ScoreSeries points={points} baselineY={area.bottom} isDense={isDense} />
            {selectedPoint && <SelectionMarker point={selectedPoint} baselineY={area.bottom} />}
          </Svg>
        )}
      </View>
      {isDense && (
        <AppText variant="footnote" color="textSecondary">
          {t('progress.chart.trendLegend', { total: entries.length })}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // `box-only` keeps touch coordinates relative to the chart rather than to an SVG element.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
