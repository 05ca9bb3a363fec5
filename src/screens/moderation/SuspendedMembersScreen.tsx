import UserCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useRestoreMutation,
  useSuspendedMembersQuery,
} from '../../features/moderation/moderationQueries';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { MemberList } from '../../widgets/discussions/MemberList';

export const SuspendedMembersScreen = (): ReactElement => {
  const { t } = useTranslation();
  const membersQuery = useSuspendedMembersQuery();
  const restoreMutation = useRestoreMutation();

  return (
    <Screen>
      <NavigationBar title={t('moderation.suspension.listTitle')} />
      <MemberList
        query={membersQuery}
        removalMutation={restoreMutation}
        removalLabel={t('moderation.suspension.restore')}
        errorTitle={t('moderation.suspension.failed')}
        emptyState={
          <EmptyState
            icon={UserCheck}
            hue="green"
            title={t('moderation.suspension.emptyTitle')}
            message={t('moderation.suspension.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
