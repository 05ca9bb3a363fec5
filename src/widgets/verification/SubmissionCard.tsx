import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { describeSubmission } from '../../features/verification/queueText';
import type { PendingSubmission, ProofImage } from '../../shared/api/generated/api.schemas';
import { formatShortDate } from '../../shared/text/dates';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Avatar } from '../../shared/ui/Avatar';
import { Card } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Icon } from '../../shared/ui/Icon';
import { Notice } from '../../shared/ui/Notice';
import { Skeleton } from '../../shared/ui/Skeleton';
import { Touchable } from '../../shared/ui/Touchable';

type SubmissionCardProps = {
  submission: PendingSubmission;
  proofQuery: UseQueryResult<ProofImage>;
};

export const SubmissionCard = ({ submission, proofQuery }: SubmissionCardProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId, displayName, submissionNumber, previousRejection } = submission;

  return (
    <Card>
      <ProofPreview submission={submission} proofQuery={proofQuery} />
      <View style={styles.applicant}>
        <Avatar userId={userId} displayName={displayName} size={48} />
        <View style={styles.applicantText}>
          <AppText role="heading" variant="heading">
            {displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeSubmission(submission)}
          </AppText>
        </View>
      </View>
      {previousRejection && (
        <Notice
          tone="warning"
          icon={History}
          title={t('verification.review.submissionNumber', { number: submissionNumber })}
          message={t('verification.review.previousRejection', {
            date: formatShortDate(previousRejection.rejectedAt),
            reason: previousRejection.reason,
          })}
        />
      )}
    </Card>
  );
};

const ProofPreview = ({
  submission: { id, displayName },
  proofQuery,
}: SubmissionCardProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  if (proofQuery.error) {
    return (
      <ErrorState
        title={t('verification.review.proofFailed')}
        error={proofQuery.error}
        onRetry={proofQuery.refetch}
      />
    );
  }
  if (!proofQuery.data) {
    return (
      <Skeleton>
        <View style={styles.proof} />
      </Skeleton>
    );
  }
  return (
    <Touchable
      aria-label={t('verification.review.openViewer')}
      onPress={() => navigation.navigate('ProofViewer', { submissionId: id, displayName })}
      style={styles.proof}
    >
      <Image
        source={{ uri: proofQuery.data.dataUri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.expandMark}>
        <Icon icon={Maximize2} size={20} />
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    proof: {
      aspectRatio: 4 / 3,
      borderRadius: RADII.nested,
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
    expandMark: {
      position: 'absolute',
      right: 10,
      bottom: 10,
      padding: 12,
      borderRadius: RADII.full,
      backgroundColor: colors.surface,
    },
    applicant: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 4 },
    applicantText: { flex: 1 },
  }),
);
