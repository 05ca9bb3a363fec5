import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { LogoMark } from '../../shared/ui/LogoMark';

export const Wordmark = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <LogoMark size={28} color="accent" />
      <AppText variant="title" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
