import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBadgeCount } from '../../features/messages/messageQueries';
import { formatBadgeCount } from '../../shared/text/counts';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';

export const MessagesRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useBadgeCount('learner');
  const total = formatBadgeCount(count);

  return (
    <ListRow
      icon={Mail}
      title={t('messages.title')}
      trailing={count > 0 && <Chip label={t('messages.newCount', { total })} />}
      onPress={() => navigation.navigate('Messages')}
    />
  );
};
