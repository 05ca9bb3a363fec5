import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';

/** The offline notice and the reminder that posts are not reviewed content. */
export const DiscussionNotices = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.notices}>
      <OfflineNotice />
      <View style={styles.disclaimer}>
        <Icon icon={Info} color="textSecondary" size={14} />
        <AppText variant="footnote" color="textSecondary" style={styles.text}>
          {t('discussions.disclaimer')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notices: { gap: SPACING.gap },
  disclaimer: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  text: { flex: 1 },
});
