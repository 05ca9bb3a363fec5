import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBadgeCount } from '../../features/messages/messageQueries';
import { formatBadgeCount } from '../../shared/text/counts';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';

export const InboxRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useBadgeCount('staff');
  const countLabel = t('messages.inbox.unansweredCount', { total: formatBadgeCount(count) });

  return (
    <ListRow
      icon={Inbox}
      title={t('messages.inbox.title')}
      trailing={count > 0 && <Chip tone="warning" label={countLabel} />}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
};
