import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useProofImageQuery,
  useQueueQuery,
  useQueueSize,
} from '../../features/verification/queueQueries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { formatBadgeCount } from '../../shared/text/counts';
import { Chip } from '../../shared/ui/Chip';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { DecisionFooter } from '../../widgets/verification/DecisionFooter';
import { SubmissionCard } from '../../widgets/verification/SubmissionCard';

export const SubmissionReviewScreen = ({
  navigation,
  route,
}: ScreenProps<'SubmissionReview'>): ReactElement => {
  const { t } = useTranslation();
  const { submission } = route.params;
  const proofQuery = useProofImageQuery(submission.id);
  const queueQuery = useQueueQuery();
  const queueSize = useQueueSize(queueQuery);
  const queue = queueQuery.data ?? [];
  const index = queue.findIndex(({ id }) => id === submission.id);

  const openNextSubmission = (): void => {
    const nextSubmission = queue[index + 1];
    if (nextSubmission) {
      navigation.setParams({ submission: nextSubmission });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen>
      <NavigationBar
        title={t('verification.review.title')}
        trailing={
          index >= 0 &&
          queueSize !== undefined && (
            <Chip
              label={t('verification.review.position', {
                position: index + 1,
                total: formatBadgeCount(queueSize),
              })}
            />
          )
        }
      />
      <ScrollContent key={submission.id}>
        {proofQuery.isSuccess && <OfflineNotice message={t('verification.review.offline')} />}
        <SubmissionCard submission={submission} proofQuery={proofQuery} />
      </ScrollContent>
      <DecisionFooter
        submission={submission}
        isProofVisible={proofQuery.isSuccess}
        onDequeued={openNextSubmission}
      />
    </Screen>
  );
};
