import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBadgeCount } from '../../shared/text/counts';
import { Chip } from '../../shared/ui/Chip';

/** Renders nothing while the queue is empty or its size is unknown. */
export const QueueCountChip = ({ count }: { count: number | undefined }): ReactElement | null => {
  const { t } = useTranslation();
  if (!count) {
    return null;
  }
  return <Chip label={t('verification.queue.waitingCount', { total: formatBadgeCount(count) })} />;
};
