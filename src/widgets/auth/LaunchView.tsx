import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroBackground } from '../../shared/ui/HeroBackground';
import { LogoMark } from '../../shared/ui/LogoMark';

/** Continues the native launch screen while stored data loads. */
export const LaunchView = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.view}>
      <HeroBackground capsules={[]} />
      <LogoMark size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
