import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ScrollContent } from '../../shared/ui/ScrollContent';

/** Keeps `children`, and so their requests, from an account that has never subscribed. */
export const DiscussionGate = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useAccount().access !== 'unsubscribed') {
    return children;
  }
  return (
    <ScrollContent>
      <EmptyState
        icon={Lock}
        hue="indigo"
        title={t('discussions.locked.title')}
        message={t('discussions.locked.message')}
        action={{
          variant: 'primary',
          label: t('discussions.locked.action'),
          onPress: () => navigation.navigate('Paywall'),
        }}
      />
    </ScrollContent>
  );
};
