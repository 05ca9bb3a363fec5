import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/ApiError';
import { describeError } from '../api/describeError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; error: Error; onRetry: () => void };

export const ErrorState = ({ title, error, onRetry }: ErrorStateProps): ReactElement => {
  const { t } = useTranslation();
  useAnnouncement(title);

  if (hasErrorCode(error, 'subscription_required')) {
    // The server refuses the retry again, which opens the Paywall.
    const action = { label: t('common.seePlans'), onPress: onRetry };
    return (
      <EmptyState
        icon={Lock}
        hue="indigo"
        title={t('common.forSubscribers')}
        message={describeError(error)}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={hasErrorCode(error, 'not_found') ? SearchX : CloudOff}
      hue="indigo"
      title={title}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
};
