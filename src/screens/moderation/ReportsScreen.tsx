import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReportedPostsQuery } from '../../features/moderation/moderationQueries';
import { ReportState } from '../../shared/api/generated/api.schemas';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { ScreenProps } from '../../shared/navigation/routes';
import { SPACING } from '../../shared/tokens/layout';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { TextButton } from '../../shared/ui/TextButton';
import { PostSkeleton } from '../../widgets/discussions/PostSkeleton';
import { ReportCard } from '../../widgets/moderation/ReportCard';

const STATES = Object.values(ReportState);

export const ReportsScreen = ({ navigation }: ScreenProps<'Reports'>): ReactElement => {
  const { t } = useTranslation();
  const [state, setState] = useState<ReportState>('open');
  const reportsQuery = useReportedPostsQuery(state);
  const isOnline = useIsOnline();

  return (
    <Screen>
      <NavigationBar
        title={t('moderation.title')}
        trailing={
          <TextButton
            icon={UserX}
            label={t('moderation.suspension.listLink')}
            onPress={() => navigation.navigate('SuspendedMembers')}
          />
        }
      />
      <View style={styles.filters}>
        <SegmentedTabs
          segments={STATES.map((value) => ({ value, label: t(`moderation.state.${value}`) }))}
          value={state}
          onChange={setState}
        />
      </View>
      <PagedList
        key={state}
        query={reportsQuery}
        renderItem={({ item }) => <ReportCard post={item} />}
        initialNumToRender={4}
        ListHeaderComponent={reportsQuery.data && !isOnline ? <OfflineNotice /> : undefined}
        skeleton={<PostSkeleton count={3} />}
        errorTitle={t('moderation.failed')}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            hue="green"
            title={t(`moderation.emptyTitle.${state}`)}
            message={t(`moderation.emptyMessage.${state}`)}
            action={{ label: t('moderation.checkAgain'), onPress: reportsQuery.refetch }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap, paddingTop: 4 },
});
