import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../features/account/accountQuery';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Avatar } from '../../shared/ui/Avatar';
import { Chip } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';

/** The signed-in user's identity. Opens profile editing. */
export const ProfileRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const name = account.displayName ?? t('auth.profile.missingName');
  const profession = account.profession && t(`common.profession.${account.profession}`);
  const status = t(`auth.profile.status.${account.role}`);
  const summary = [name, status, profession].filter(Boolean).join(', ');

  return (
    <Touchable
      aria-label={t('auth.profile.open', { summary })}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.row}
    >
      <Avatar userId={account.id} displayName={account.displayName} size={56} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          {account.role === 'learner' ? (
            <Chip tone="success" icon={ShieldCheck} label={status} />
          ) : (
            <Chip label={status} />
          )}
        </View>
        {profession !== null && (
          <AppText variant="caption" color="textSecondary">
            {profession}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="iconMuted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.card },
  text: { flex: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingBottom: 2,
  },
  name: { flexShrink: 1 },
});
