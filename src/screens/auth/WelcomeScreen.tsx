import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../features/store/hooks';
import type { ScreenProps } from '../../shared/navigation/routes';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Footer } from '../../shared/ui/Footer';
import { type CapsuleLayout, HeroBackground } from '../../shared/ui/HeroBackground';
import { LogoMark } from '../../shared/ui/LogoMark';
import { Screen } from '../../shared/ui/Screen';

const CAPSULES: CapsuleLayout[] = [
  { top: 68, left: -70, width: 260, angle: -35 },
  { top: 132, right: -70, width: 220, angle: 220 },
  { bottom: -20, right: -70, width: 320, angle: -25 },
];

export const WelcomeScreen = ({ navigation }: ScreenProps<'Welcome'>): ReactElement => {
  const { t } = useTranslation();
  const isRevoked = useAppSelector((state) => state.session.isRevoked);
  const insets = useSafeAreaInsets();

  return (
    <Screen hasHero>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top + SPACING.card }]}>
          <HeroBackground capsules={CAPSULES} />
          <LogoMark size={90} />
          <AppText variant="display" color="onBrand" allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
        </View>
        <Footer followsKeyboard={false}>
          <View style={styles.introduction}>
            <AppText role="heading" variant="title" align="center">
              {t(isRevoked ? 'auth.sessionEnded.title' : 'auth.welcomeTitle')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(isRevoked ? 'auth.sessionEnded.message' : 'auth.welcomeMessage')}
            </AppText>
          </View>
          <Button
            variant={isRevoked ? 'secondary' : 'primary'}
            label={t('auth.registration.open')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
          <Button
            variant={isRevoked ? 'primary' : 'secondary'}
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Footer>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingBottom: 40,
    marginBottom: -RADII.card,
  },
  introduction: { gap: 12, padding: 12, paddingBottom: 20 },
});
