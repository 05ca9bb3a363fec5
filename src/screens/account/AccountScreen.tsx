import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { useAccountRefetch } from '../../features/account/useAccountRefetch';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { TabTitle } from '../../shared/ui/TabTitle';
import { AboutRow, ChangeEmailRow, ChangePasswordRow } from '../../widgets/auth/AccountRows';
import { DeleteAccountLink } from '../../widgets/auth/DeleteAccountLink';
import { ProfileRow } from '../../widgets/auth/ProfileRow';
import { SignOutControl } from '../../widgets/auth/SignOutControl';
import { BlockedMembersRow } from '../../widgets/discussions/BlockedMembersRow';
import { ContentRow } from '../../widgets/editor/ContentRow';
import { InboxRow } from '../../widgets/messages/InboxRow';
import { MessagesRow } from '../../widgets/messages/MessagesRow';
import { ReportsRow } from '../../widgets/moderation/ReportsRow';
import { NotificationsRow } from '../../widgets/notifications/NotificationsRow';
import { GraceNotice } from '../../widgets/subscription/GraceNotice';
import { SubscriptionRow } from '../../widgets/subscription/SubscriptionRow';
import { VerificationQueueRow } from '../../widgets/verification/VerificationQueueRow';

export const AccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { role } = useAccount();
  const refetch = useAccountRefetch();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabTitle title={t('common.tabs.Account')} />
      <ScrollContent ref={scrollRef} refetch={refetch}>
        <OfflineNotice />
        {role === 'learner' && <GraceNotice />}
        <RowGroup>
          <ProfileRow />
          {role === 'learner' && <SubscriptionRow />}
        </RowGroup>
        {role !== 'learner' && <SectionLabel>{t('common.staffArea')}</SectionLabel>}
        {role === 'verifier' && (
          <RowGroup>
            <VerificationQueueRow />
          </RowGroup>
        )}
        {role === 'trainer' && (
          <RowGroup>
            <InboxRow />
            <ContentRow />
            <ReportsRow />
          </RowGroup>
        )}
        {role !== 'learner' && <SectionLabel>{t('common.personalArea')}</SectionLabel>}
        <RowGroup>
          <MessagesRow />
          {role === 'learner' && <NotificationsRow />}
        </RowGroup>
        <RowGroup>
          <ChangeEmailRow />
          <ChangePasswordRow />
          {role !== 'trainer' && <BlockedMembersRow />}
          <AboutRow />
        </RowGroup>
        <RowGroup>
          <SignOutControl appearance="row" />
        </RowGroup>
        <DeleteAccountLink />
      </ScrollContent>
    </Screen>
  );
};
