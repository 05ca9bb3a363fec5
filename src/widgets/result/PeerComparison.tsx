import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuizStatisticsQuery } from '../../features/attempts/attemptQueries';
import { AppText } from '../../shared/ui/AppText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Notice } from '../../shared/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { ScoreHistogram } from './ScoreHistogram';

export const PeerComparison = ({ quizId }: { quizId: string }): ReactElement => {
  const { t } = useTranslation();
  const { data: statistics, isError, refetch } = useQuizStatisticsQuery(quizId);

  if (!statistics) {
    return isError ? (
      <Notice
        tone="warning"
        message={t('quiz.result.peersFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="85%" height={12} />
        <SkeletonBlock height={161} />
      </Skeleton>
    );
  }

  const { learnerCount, buckets, rank } = statistics;
  if (!buckets) {
    return (
      <EmptyState
        icon={Users}
        title={t('quiz.result.fewPeersTitle')}
        message={t('quiz.result.fewPeersMessage')}
      />
    );
  }
  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {t('quiz.result.peersTitle', { total: learnerCount })}
        </AppText>
        {rank && (
          <AppText variant="label" color="textSecondary">
            <Trans
              i18nKey="quiz.result.percentile"
              values={{ percentile: rank.percentile }}
              components={{ strong: <AppText variant="labelBold" color="accentText" /> }}
            />
          </AppText>
        )}
      </View>
      <ScoreHistogram buckets={buckets} rank={rank} />
    </>
  );
};
