import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { describeWeek } from '../../features/themes/themeText';
import type { Theme } from '../../shared/api/generated/api.schemas';
import { SIZES, SPACING } from '../../shared/tokens/layout';
import { useColors } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { type CapsuleLayout, HeroBackground } from '../../shared/ui/HeroBackground';
import { LogoMark } from '../../shared/ui/LogoMark';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';
import { SkeletonBlock, SkeletonRow } from '../../shared/ui/Skeleton';
import { MessagesButton } from '../messages/MessagesButton';
import { RevisionRow } from '../revisions/RevisionRow';
import { QuizRow } from './QuizRow';

const CAPSULES: CapsuleLayout[] = [{ top: 58, right: -56, width: 200, angle: 145 }];

type WeekHeaderProps = { theme: Theme | undefined; isLoading: boolean };

/** The gradient header of the Quizzes tab, with the newest theme. */
export const WeekHeader = ({ theme, isLoading }: WeekHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <HeroBackground capsules={CAPSULES} />
      <View style={styles.brandRow}>
        <LogoMark size={26} />
        <AppText
          variant="question"
          color="onBrand"
          allowFontScaling={false}
          style={styles.brandName}
        >
          {t('common.appName')}
        </AppText>
        <MessagesButton />
      </View>
      {isLoading && (
        <View style={styles.content}>
          <SkeletonBlock width="40%" color="onBrandMuted" />
          <SkeletonBlock width="75%" height={26} color="onBrandMuted" />
          <Card style={styles.skeletonCard}>
            <SkeletonRow />
            <SkeletonRow />
          </Card>
        </View>
      )}
      {theme && (
        <View style={styles.content}>
          <View style={styles.titles}>
            <AppText variant="labelMedium" color="onBrand">
              {theme.isCurrentWeek
                ? t('quiz.thisWeek', { category: t(`common.category.${theme.category}`) })
                : describeWeek(theme)}
            </AppText>
            <AppText role="heading" variant="title" color="onBrand">
              {theme.title}
            </AppText>
          </View>
          <RowGroup>
            {theme.quizzes.map((quiz) => (
              <QuizRow key={quiz.id} quiz={quiz} themeTitle={theme.title} />
            ))}
            {theme.revisionStatus && (
              <RevisionRow
                theme={theme}
                leading={<ShapeBadge hue="orange" icon={RotateCcwClock} />}
                title={t('revisions.title')}
              />
            )}
          </RowGroup>
        </View>
      )}
      <View aria-hidden style={styles.curve}>
        <Svg width="100%" height={14} viewBox="0 0 100 14" preserveAspectRatio="none">
          <Path d="M0 0Q50 20 100 0V14H0z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { marginHorizontal: -SPACING.gutter },
  brandRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.card,
    paddingRight: 6,
  },
  brandName: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.card, paddingTop: 10 },
  titles: { gap: 2 },
  skeletonCard: { gap: 21 },
  // The overlap hides a hairline of gradient at fractional pixel heights.
  curve: { marginTop: 18, marginBottom: -1 },
});
