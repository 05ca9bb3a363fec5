import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQueueQuery, useQueueSize } from '../../features/verification/queueQueries';
import { describeSubmission } from '../../features/verification/queueText';
import type { ScreenProps } from '../../shared/navigation/routes';
import { SPACING } from '../../shared/tokens/layout';
import { Avatar } from '../../shared/ui/Avatar';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Skeleton, SkeletonRow } from '../../shared/ui/Skeleton';
import { QueueCountChip } from '../../widgets/verification/QueueCountChip';

export const VerificationQueueScreen = ({
  navigation,
}: ScreenProps<'VerificationQueue'>): ReactElement => {
  const { t } = useTranslation();
  const queueQuery = useQueueQuery();
  const count = useQueueSize(queueQuery);

  return (
    <Screen>
      <NavigationBar
        title={t('verification.queue.title')}
        trailing={<QueueCountChip count={count} />}
      />
      <PagedList
        query={queueQuery}
        keyExtractor={(submission) => submission.id}
        ListHeaderComponent={
          queueQuery.data?.length ? (
            <View style={styles.header}>
              <OfflineNotice />
              <SectionLabel>{t('verification.queue.order')}</SectionLabel>
            </View>
          ) : null
        }
        renderItem={({ item: submission }) => (
          <RowGroup>
            <ListRow
              leading={
                <Avatar userId={submission.userId} displayName={submission.displayName} size={48} />
              }
              title={submission.displayName}
              subtitle={describeSubmission(submission)}
              onPress={() => navigation.navigate('SubmissionReview', { submission })}
            />
          </RowGroup>
        )}
        skeleton={
          <Skeleton count={4}>
            <Card>
              <SkeletonRow />
            </Card>
          </Skeleton>
        }
        errorTitle={t('verification.queue.loadFailed')}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            hue="teal"
            title={t('verification.queue.emptyTitle')}
            message={t('verification.queue.emptyMessage')}
            action={{
              label: t('verification.queue.refresh'),
              icon: RefreshCw,
              isLoading: queueQuery.isFetching,
              onPress: queueQuery.refetch,
            }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
