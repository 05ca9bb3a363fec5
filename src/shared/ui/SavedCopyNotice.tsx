import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';

type SavedCopyNoticeProps = { message: string; error: Error | null; onRetry: () => void };

/** Warns that clinical text may be outdated: the phone is offline, or the refresh failed. */
export const SavedCopyNotice = ({
  message,
  error,
  onRetry,
}: SavedCopyNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && error) {
    const retryAction = { label: t('common.retry'), onPress: onRetry };
    return <Notice tone="warning" message={message} action={retryAction} />;
  }
  return <OfflineNotice message={message} />;
};
