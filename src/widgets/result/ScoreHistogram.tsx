import { type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop, Text } from 'react-native-svg';

import type { PeerRank } from '../../shared/api/generated/api.schemas';
import { useEntryProgress } from '../../shared/hooks/useEntryProgress';
import { GRADIENTS } from '../../shared/tokens/colors';
import { FONT_FAMILIES } from '../../shared/tokens/typography';
import { useColors } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';

const CHART_HEIGHT = 140;
const MAX_BAR_HEIGHT = 118;
const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 6;
const AXIS_SCORES = [0, 50, 100];

export const ScoreHistogram = ({
  buckets,
  rank,
}: {
  buckets: number[];
  rank: PeerRank | null;
}): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const entryProgress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: entryProgress.value }] }));

  const barPitch = (width + BAR_GAP) / buckets.length;
  const bars = buckets.map((count, index) => {
    const height = Math.max((count / Math.max(...buckets)) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    return { x: index * barPitch, y: CHART_HEIGHT - height, width: barPitch - BAR_GAP, height };
  });
  const ownBar = rank && bars[rank.bucketIndex];

  return (
    <View
      accessible
      role="img"
      aria-label={t('quiz.result.chartSummary', {
        context: rank ? undefined : 'unranked',
        score: rank?.bestScore,
        counts: buckets.join(', '),
      })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View style={[styles.bars, entryStyle]}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={GRADIENTS.chart[0]} />
                <Stop offset={1} stopColor={GRADIENTS.chart[1]} />
              </LinearGradient>
            </Defs>
            {bars.map((bar) => (
              <Rect
                key={bar.x}
                {...bar}
                rx={Math.min(8, bar.height / 2)}
                fill={bar === ownBar ? `url(#${gradientId})` : colors.track}
              />
            ))}
            {ownBar && (
              <Text
                x={ownBar.x + ownBar.width / 2}
                y={ownBar.y - 8}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.bold}
                fontSize={12}
                fill={colors.accentText}
              >
                {t('quiz.result.you')}
              </Text>
            )}
          </Svg>
        )}
      </Animated.View>
      <View style={styles.axis}>
        {AXIS_SCORES.map((score) => (
          <AppText key={score} variant="footnote" color="textSecondary">
            {score}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bars: { height: CHART_HEIGHT, transformOrigin: 'bottom' },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 4 },
});
