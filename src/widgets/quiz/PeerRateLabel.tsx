import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

export const PeerRateLabel = ({ percentage }: { percentage: number }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('quiz.player.peerRateLabel', { percentage })} style={styles.row}>
      <Icon icon={Users} color="textSecondary" size={13} strokeWidth={2} />
      <AppText variant="chip" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('quiz.percentage', { percentage })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
