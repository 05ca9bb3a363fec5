import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseMutation } from '../../features/subscription/usePurchaseMutation';
import { ApiError } from '../../shared/api/ApiError';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { Notice } from '../../shared/ui/Notice';

/** Explains why the last purchase or restore gave no access. A cancellation needs no notice. */
export const PurchaseNotice = ({
  purchase: { data: outcome, error, variables },
}: {
  purchase: PurchaseMutation;
}): ReactElement | null => {
  const { t } = useTranslation();
  const hasNothingToRestore = outcome === 'notEntitled' && variables.kind === 'restore';
  const nothingToRestoreTitle = t('subscription.purchase.nothingToRestoreTitle');
  useAnnouncement(hasNothingToRestore ? nothingToRestoreTitle : undefined);

  if (hasNothingToRestore) {
    return (
      <Notice
        title={nothingToRestoreTitle}
        message={t('subscription.purchase.nothingToRestoreMessage')}
      />
    );
  }
  if (outcome === 'notEntitled') {
    return <Notice tone="danger" message={t('errors.receipt_invalid')} />;
  }
  if (error instanceof ApiError) {
    return <ErrorNotice error={error} />;
  }
  return error && <Notice tone="danger" message={t('subscription.purchase.storeFailed')} />;
};
