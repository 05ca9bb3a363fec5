import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { Notice } from '../../shared/ui/Notice';

/** Renders nothing unless the user's latest proof was rejected. */
export const RejectReasonNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const { rejectReason } = useAccount();
  if (rejectReason === null) {
    return null;
  }
  return <Notice tone="warning" title={t('verification.waiting.reason')} message={rejectReason} />;
};
