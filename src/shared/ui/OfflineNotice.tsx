import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from './Notice';

/** Renders nothing while the phone is online. */
export const OfflineNotice = ({ message }: { message?: string }): ReactElement | null => {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('common.offlineTitle')}
      message={message ?? t('common.offlineMessage')}
    />
  );
};
