import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenReportCountQuery } from '../../features/moderation/moderationQueries';
import { formatBadgeCount } from '../../shared/text/counts';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';

export const ReportsRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOpenReportCountQuery().data?.count ?? 0;
  const total = formatBadgeCount(count);

  return (
    <ListRow
      icon={Flag}
      title={t('moderation.title')}
      trailing={count > 0 && <Chip tone="warning" label={t('moderation.openCount', { total })} />}
      onPress={() => navigation.navigate('Reports')}
    />
  );
};
