import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../features/account/accountQuery';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Screen } from '../../shared/ui/Screen';
import { LaunchView } from '../../widgets/auth/LaunchView';

/** Shown while a signed-in user has no account in the cache. */
export const AccountLoadScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { error, refetch } = useAccountQuery();

  return (
    <Screen hasHero={!error}>
      {error ? (
        <ErrorState title={t('auth.accountLoadFailed')} error={error} onRetry={refetch} />
      ) : (
        <LaunchView />
      )}
    </Screen>
  );
};
