import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueueCountQuery } from '../../features/verification/queueQueries';
import { ListRow } from '../../shared/ui/ListRow';
import { QueueCountChip } from './QueueCountChip';

/** For verifiers only. */
export const VerificationQueueRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useQueueCountQuery();
  return (
    <ListRow
      icon={IdCard}
      title={t('verification.queue.title')}
      trailing={<QueueCountChip count={count} />}
      onPress={() => navigation.navigate('VerificationQueue')}
    />
  );
};
