import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AttemptResult, QuizKind } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { type CapsuleLayout, HeroBackground } from '../../shared/ui/HeroBackground';
import { Icon } from '../../shared/ui/Icon';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { ProgressRing } from '../../shared/ui/ProgressRing';

const CAPSULES: CapsuleLayout[] = [
  { top: 116, left: -76, width: 200, angle: -35 },
  { top: 64, right: -66, width: 180, angle: 215 },
];

function compareWithPreviousBest({ score, previousBestScore, validated }: AttemptResult): string {
  if (previousBestScore === null) {
    return i18n.t(validated ? 'quiz.result.firstAttempt' : 'quiz.result.thresholdHint');
  }
  return score > previousBestScore
    ? i18n.t('quiz.result.newBest', { count: score - previousBestScore })
    : i18n.t('quiz.result.bestUnchanged', { score: previousBestScore });
}

function describeValidation({ score, previousBestScore, validated }: AttemptResult): string {
  if (!validated) {
    return i18n.t('quiz.result.notValidated');
  }
  return i18n.t(
    score < (previousBestScore ?? 0) ? 'quiz.result.alreadyValidated' : 'quiz.result.validated',
  );
}

type ResultHeroProps = { quizKind: QuizKind; result: AttemptResult; action?: ReactNode };

export const ResultHero = ({ quizKind, result, action }: ResultHeroProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <HeroBackground capsules={CAPSULES} />
      <NavigationBar
        dismissKind="close"
        color="onBrand"
        title={t(`common.quizName.${quizKind}`)}
        trailing={action}
      />
      <View accessible style={styles.summary}>
        <ProgressRing
          fraction={result.score / 100}
          size={148}
          strokeWidth={12}
          color="onBrand"
          trackColor="onBrandMuted"
        >
          <AppText variant="display" color="onBrand" allowFontScaling={false}>
            {result.score}
          </AppText>
          <AppText variant="label" color="onBrand" maxFontSizeMultiplier={1.3}>
            {t('quiz.result.outOf')}
          </AppText>
        </ProgressRing>
        <View style={styles.validation}>
          <Icon
            icon={result.validated ? BadgeCheck : Target}
            color="onBrand"
            size={28}
            strokeWidth={2}
          />
          <AppText variant="title" color="onBrand" style={styles.validationText}>
            {describeValidation(result)}
          </AppText>
        </View>
        <AppText variant="label" color="onBrand" align="center">
          {compareWithPreviousBest(result)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The next card overlaps the lower edge.
  hero: {
    marginHorizontal: -SPACING.gutter,
    marginBottom: -RADII.card - SPACING.gap,
    paddingBottom: RADII.card + 24,
  },
  summary: { alignItems: 'center', gap: 4, paddingHorizontal: SPACING.card },
  validation: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 10 },
  validationText: { flexShrink: 1 },
});
