import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { ListRow } from '../../shared/ui/ListRow';

export const ChangePasswordRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={LockKeyhole}
      title={t('auth.passwordChange.title')}
      onPress={() => navigation.navigate('ChangePassword')}
    />
  );
};

/** Shows the address, so that a typing error can be seen. */
export const ChangeEmailRow = (): ReactElement => {
  const { t } = useTranslation();
  const { email } = useAccount();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={AtSign}
      title={t('auth.emailChange.title')}
      subtitle={email}
      onPress={() => navigation.navigate('ChangeEmail')}
    />
  );
};

export const AboutRow = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Info}
      title={t('auth.about.open')}
      onPress={() => navigation.navigate('About')}
    />
  );
};
