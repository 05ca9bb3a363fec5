import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { TabTitle } from '../../shared/ui/TabTitle';
import { BlockedMembersRow } from '../../widgets/discussions/BlockedMembersRow';
import { InboxRow } from '../../widgets/messages/InboxRow';
import { MessagesRow } from '../../widgets/messages/MessagesRow';
import { ReportsRow } from '../../widgets/moderation/ReportsRow';
import { NotificationsRow } from '../../widgets/notifications/NotificationsRow';
import { GraceNotice } from '../../widgets/subscription/GraceNotice';
import { SubscriptionRow } from '../../widgets/subscription/SubscriptionRow';

export const AccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { role } = useAccount();

  return (
    <Screen>
      <TabTitle title={t('common.tabs.Account')} />
      <ScrollContent>
        {role === 'learner' && <GraceNotice />}
        <RowGroup>{role === 'learner' && <SubscriptionRow />}</RowGroup>
        {role !== 'learner' && <SectionLabel>{t('common.staffArea')}</SectionLabel>}
        {role === 'trainer' && (
          <RowGroup>
            <InboxRow />
            <ReportsRow />
          </RowGroup>
        )}
        {role !== 'learner' && <SectionLabel>{t('common.personalArea')}</SectionLabel>}
        <RowGroup>
          <MessagesRow />
          {role === 'learner' && <NotificationsRow />}
        </RowGroup>
        <RowGroup>{role !== 'trainer' && <BlockedMembersRow />}</RowGroup>
      </ScrollContent>
    </Screen>
  );
};
