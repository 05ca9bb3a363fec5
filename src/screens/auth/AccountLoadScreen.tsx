import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../features/account/accountQuery';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { LaunchView } from '../../widgets/auth/LaunchView';
import { SignOutBar } from '../../widgets/auth/SignOutBar';
import { Wordmark } from '../../widgets/auth/Wordmark';

/** Shown while a signed-in user has no account in the cache. */
export const AccountLoadScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { error, refetch } = useAccountQuery();

  if (!error) {
    return (
      <Screen hasHero>
        <LaunchView />
      </Screen>
    );
  }
  return (
    <Screen>
      <SignOutBar>
        <Wordmark />
      </SignOutBar>
      <ScrollContent>
        <ErrorState title={t('auth.accountLoadFailed')} error={error} onRetry={refetch} />
      </ScrollContent>
    </Screen>
  );
};
