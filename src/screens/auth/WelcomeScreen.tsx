import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../shared/navigation/routes';
import { RADII } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Footer } from '../../shared/ui/Footer';
import { type CapsuleLayout, HeroBackground } from '../../shared/ui/HeroBackground';
import { LogoMark } from '../../shared/ui/LogoMark';
import { Screen } from '../../shared/ui/Screen';
import { SessionEndedNotice } from '../../widgets/auth/SessionEndedNotice';

const CAPSULES: CapsuleLayout[] = [
  { top: 68, left: -70, width: 260, angle: -35 },
  { top: 132, right: -70, width: 220, angle: 220 },
  { bottom: -20, right: -70, width: 320, angle: -25 },
];

export const WelcomeScreen = ({ navigation }: ScreenProps<'Welcome'>): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen hasHero>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <HeroBackground capsules={CAPSULES} />
          <LogoMark size={90} />
          <AppText variant="display" color="onBrand" allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
        </View>
        <Footer followsKeyboard={false}>
          <View style={styles.introduction}>
            <AppText role="heading" variant="title" align="center">
              {t('auth.welcomeTitle')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('auth.welcomeMessage')}
            </AppText>
          </View>
          <SessionEndedNotice />
          <Button
            label={t('auth.registration.open')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
          <Button
            variant="secondary"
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
    paddingVertical: 40,
    marginBottom: -RADII.card,
  },
  introduction: { gap: 12, padding: 12, paddingBottom: 20 },
});
