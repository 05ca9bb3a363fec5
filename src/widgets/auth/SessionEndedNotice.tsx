import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../features/store/hooks';
import { Notice } from '../../shared/ui/Notice';

/** Explains a sign-out that the user did not request. Otherwise renders nothing. */
export const SessionEndedNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const isRevoked = useAppSelector((state) => state.session.isRevoked);
  if (!isRevoked) {
    return null;
  }
  return <Notice title={t('auth.sessionEnded.title')} message={t('auth.sessionEnded.message')} />;
};
