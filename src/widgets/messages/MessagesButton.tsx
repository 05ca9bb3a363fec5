import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBadgeCount } from '../../features/messages/messageQueries';
import { formatBadgeCount } from '../../shared/text/counts';
import { RADII } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { IconButton } from '../../shared/ui/IconButton';

/** The envelope of the gradient header, with a dot while a reply is unread. */
export const MessagesButton = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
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
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    dot: {
      position: 'absolute',
      top: 8,
      right: 6,
      width: 12,
      height: 12,
      borderRadius: RADII.full,
      borderWidth: 2,
      borderColor: colors.onBrand,
      backgroundColor: colors.warning,
      pointerEvents: 'none',
    },
  }),
);
