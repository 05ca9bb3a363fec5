import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Sigma from 'lucide-react-native/icons/sigma';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import type { Progress } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import type { BadgeHue } from '../../shared/tokens/colors';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';

/** With less room for its label, the improvement rate moves to a second line. */
const MIN_LABEL_WIDTH = 104;

function formatTotal(value: number | null, format: 'number' | 'percentage' = 'number'): string {
  return value === null
    ? i18n.t('progress.totals.noValue')
    : i18n.t(`progress.totals.${format}`, { value });
}

/** A card that a screen reader reads as one label. */
const TotalCard = (props: ViewProps): ReactElement => <Card {...props} accessible role="group" />;

const ValidatedCard = ({ progress }: { progress: Progress }): ReactElement => {
  const { t } = useTranslation();
  const { validatedCount, quizCount, validationThreshold } = progress;
  const name = t('progress.totals.validated');
  const value = formatTotal(validatedCount);
  const detail = t('progress.totals.validatedDetail', {
    total: quizCount,
    threshold: validationThreshold,
  });

  return (
    <TotalCard
      aria-label={t('progress.totals.detailedLabel', { name, value, detail })}
      style={[styles.row, styles.ringRow]}
    >
      <ProgressRing fraction={validatedCount / quizCount} size={85} strokeWidth={10}>
        <AppText variant="title" allowFontScaling={false}>
          {value}
        </AppText>
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </TotalCard>
  );
};

type ScoreCardProps = { name: string; value: string; icon: LucideIcon; hue: BadgeHue };

const ScoreCard = ({ name, value, icon, hue }: ScoreCardProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <TotalCard aria-label={t('progress.totals.label', { name, value })} style={styles.scoreCard}>
      <View style={styles.row}>
        <AppText variant="title" style={styles.text}>
          {value}
        </AppText>
        <ShapeBadge hue={hue} icon={icon} size={36} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {name}
      </AppText>
    </TotalCard>
  );
};

const ImprovementCard = ({ progress }: { progress: Progress }): ReactElement => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const name = t('progress.totals.improvement');
  const value = formatTotal(progress.improvementRate, 'percentage');
  const detail = t('progress.totals.retaken', { count: progress.retakenCount });

  return (
    <TotalCard
      aria-label={t('progress.totals.detailedLabel', { name, value, detail })}
      style={[styles.row, styles.wrappingRow]}
    >
      <ShapeBadge hue="green" icon={TrendingUp} size={44} />
      <View style={[styles.wrappingText, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText variant="bodyMedium">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <AppText variant="title" color={progress.improvementRate ? 'successText' : 'textSecondary'}>
        {value}
      </AppText>
    </TotalCard>
  );
};

/** Requires at least one finished quiz. */
export const ProgressTotals = ({ progress }: { progress: Progress }): ReactElement => {
  const { t } = useTranslation();
  // A five-digit total does not fit beside its badge in half of a small phone.
  const minColumnWidth = progress.cumulativeScore < 10_000 ? 140 : 160;
  return (
    <>
      <ValidatedCard progress={progress} />
      <EqualColumns minColumnWidth={minColumnWidth}>
        <ScoreCard
          name={t('progress.totals.cumulative')}
          value={formatTotal(progress.cumulativeScore)}
          icon={Sigma}
          hue="indigo"
        />
        <ScoreCard
          name={t('progress.totals.average')}
          value={formatTotal(progress.averageScore)}
          icon={Gauge}
          hue="teal"
        />
      </EqualColumns>
      <ImprovementCard progress={progress} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  ringRow: { gap: 16 },
  wrappingRow: { flexWrap: 'wrap' },
  scoreCard: { flexGrow: 1, gap: 4 },
  text: { flex: 1 },
  wrappingText: { flexGrow: 1, flexShrink: 1 },
});
