import Users from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useBlockedMembersQuery,
  useUnblockMutation,
} from '../../features/discussions/blockQueries';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { MemberList } from '../../widgets/discussions/MemberList';

export const BlockedMembersScreen = (): ReactElement => {
  const { t } = useTranslation();
  const membersQuery = useBlockedMembersQuery();
  const unblockMutation = useUnblockMutation();

  return (
    <Screen>
      <NavigationBar title={t('discussions.block.listTitle')} />
      <MemberList
        query={membersQuery}
        removalMutation={unblockMutation}
        removalLabel={t('discussions.block.unblock')}
        errorTitle={t('discussions.block.failed')}
        emptyState={
          <EmptyState
            icon={Users}
            hue="teal"
            title={t('discussions.block.emptyTitle')}
            message={t('discussions.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
