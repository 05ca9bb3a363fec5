import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBadgeCount } from '../../features/messages/messageQueries';
import { formatBadgeCount } from '../../shared/text/counts';
import { IconButton } from '../../shared/ui/IconButton';
import { UnreadDot } from './UnreadDot';

/** The envelope of the gradient header, with a dot while a reply is unread. */
export const MessagesButton = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useBadgeCount('learner');
  const total = formatBadgeCount(count);

  return (
    <View>
      <IconButton
        icon={Mail}
        color="onBrand"
        label={count > 0 ? t('messages.buttonLabel', { total }) : t('messages.title')}
        onPress={() => navigation.navigate('Messages')}
      />
      {count > 0 && <UnreadDot borderColor="onBrand" position={styles.dot} />}
    </View>
  );
};

const styles = StyleSheet.create({
  dot: { top: 8, right: 6 },
});
