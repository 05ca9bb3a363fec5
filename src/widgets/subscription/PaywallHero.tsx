import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { type CapsuleLayout, HeroBackground } from '../../shared/ui/HeroBackground';
import { Icon } from '../../shared/ui/Icon';
import { LogoMark } from '../../shared/ui/LogoMark';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { BENEFITS } from './benefits';

const CAPSULES: CapsuleLayout[] = [{ top: 60, right: -62, width: 220, angle: -35 }];

/** Below this window height, the hero shrinks to bring the plans into view. */
const MIN_FULL_HERO_WINDOW_HEIGHT = 800;

export const PaywallHero = (): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_WINDOW_HEIGHT;

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <HeroBackground capsules={CAPSULES} />
      <NavigationBar dismissKind="close" color="onBrand" />
      <View style={[styles.content, isCompact && styles.compact]}>
        {!isCompact && <LogoMark size={50} />}
        <AppText
          role="heading"
          variant={isCompact ? 'question' : 'headline'}
          color="onBrand"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {t('subscription.paywall.title')}
        </AppText>
        {BENEFITS.map(({ textKey, icon }) => (
          <View key={textKey} style={styles.benefit}>
            <Icon icon={icon} color="onBrand" size={isCompact ? 18 : 22} />
            <AppText
              variant={isCompact ? 'labelMedium' : 'bodyMedium'}
              color="onBrand"
              style={styles.benefitText}
            >
              {t(textKey)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: RADII.card, marginBottom: -RADII.card },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: 24,
    paddingBottom: 28,
  },
  compact: { gap: 4, paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
  title: { maxWidth: 288, marginVertical: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  benefitText: { flex: 1 },
});
