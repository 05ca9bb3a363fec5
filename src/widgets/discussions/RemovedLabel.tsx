import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

export const RemovedLabel = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon icon={EyeOff} color="textSecondary" size={18} />
      <AppText variant="label" color="textSecondary" style={styles.text}>
        {t('discussions.post.removed')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4 },
  text: { flex: 1 },
});
