import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../shared/ui/ListRow';

export const ContentRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={SquarePen}
      title={t('editor.title')}
      onPress={() => navigation.navigate('EditorThemes')}
    />
  );
};
