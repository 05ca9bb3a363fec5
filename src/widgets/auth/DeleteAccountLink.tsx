import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../shared/ui/TextButton';

export const DeleteAccountLink = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      icon={Trash}
      color="dangerText"
      label={t('auth.deletion.open')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
};
