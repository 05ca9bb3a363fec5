import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../shared/ui/ListRow';

export const BlockedMembersRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Ban}
      title={t('discussions.block.listTitle')}
      onPress={() => navigation.navigate('BlockedMembers')}
    />
  );
};
