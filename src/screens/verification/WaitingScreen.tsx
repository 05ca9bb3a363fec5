import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountQuery } from '../../features/account/accountQuery';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Footer } from '../../shared/ui/Footer';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { AboutRow, ChangeEmailRow } from '../../widgets/auth/AccountRows';
import { DeleteAccountLink } from '../../widgets/auth/DeleteAccountLink';
import { SignOutBar } from '../../widgets/auth/SignOutBar';
import { Wordmark } from '../../widgets/auth/Wordmark';
import { RejectReasonNotice } from '../../widgets/verification/RejectReasonNotice';
import { VerificationSteps } from '../../widgets/verification/VerificationSteps';

export const WaitingScreen = ({ navigation }: ScreenProps<'Waiting'>): ReactElement => {
  const { t } = useTranslation();
  const account = useAccount();
  const { refetch, isFetching } = useAccountQuery();
  const isRejected = account.verification === 'rejected';

  const checkStatus = async (): Promise<void> => {
    const { data, error } = await refetch();
    if (error) {
      showErrorToast(error);
    } else if (data?.verification === 'pending') {
      showToast(t('verification.waiting.stillPending'), 'accent');
    }
  };

  return (
    <Screen>
      <SignOutBar>
        <Wordmark />
      </SignOutBar>
      <ScrollContent refetch={refetch}>
        <OfflineNotice message={t('verification.waiting.offline')} />
        {isRejected ? (
          <Card>
            <EmptyState
              icon={IdCard}
              hue="orange"
              title={t('verification.waiting.rejectedTitle')}
              message={t('verification.waiting.rejectedMessage')}
            />
            <RejectReasonNotice />
          </Card>
        ) : (
          <Card>
            <EmptyState
              icon={Hourglass}
              title={t('verification.waiting.pendingTitle')}
              message={t('verification.waiting.pendingMessage')}
            />
            <VerificationSteps submittedAt={account.submittedAt} />
          </Card>
        )}
        <RowGroup>
          <ChangeEmailRow />
          <AboutRow />
        </RowGroup>
        <DeleteAccountLink />
      </ScrollContent>
      <Footer>
        {isRejected ? (
          <Button
            label={t('verification.waiting.resubmit')}
            onPress={() => navigation.navigate('ProofResubmission')}
          />
        ) : (
          <Button
            icon={RefreshCw}
            label={t('verification.waiting.checkStatus')}
            isLoading={isFetching}
            onPress={checkStatus}
          />
        )}
      </Footer>
    </Screen>
  );
};
