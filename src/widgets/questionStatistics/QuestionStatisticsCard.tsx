import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuestionStatistics } from '../../shared/api/generated/api.schemas';
import { formatBadgeCount } from '../../shared/text/counts';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { Notice } from '../../shared/ui/Notice';
import { OptionStatisticsRow } from './OptionStatisticsRow';

type QuestionStatisticsCardProps = {
  statistics: QuestionStatistics;
  questionIndex: number;
  questionCount: number;
};

export const QuestionStatisticsCard = ({
  statistics: { stem, learnerCount, successPercentage, messageCount, flagged, options },
  questionIndex,
  questionCount,
}: QuestionStatisticsCardProps): ReactElement => {
  const { t } = useTranslation();
  const messageLabel = t('questionStatistics.messageCount', {
    count: messageCount,
    total: formatBadgeCount(messageCount),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <AppText variant="caption" color="textSecondary">
          {t('quiz.player.position', { number: questionIndex + 1, total: questionCount })}
        </AppText>
        <AppText role="heading" variant="bodyMedium">
          {stem}
        </AppText>
      </View>
      <View style={styles.chips}>
        {successPercentage !== null && (
          <Chip
            icon={Target}
            label={t('questionStatistics.successRate', { percentage: successPercentage })}
          />
        )}
        <Chip
          tone="neutral"
          icon={Users}
          label={t('questionStatistics.learnerCount', { count: learnerCount })}
        />
        <Chip tone="neutral" icon={MessageCircle} label={messageLabel} />
      </View>
      {flagged && (
        <Notice
          tone="warning"
          title={t('questionStatistics.flaggedTitle')}
          message={t('questionStatistics.flaggedMessage')}
        />
      )}
      {options.map((option) => (
        <OptionStatisticsRow key={option.id} option={option} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 20 },
  titles: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
