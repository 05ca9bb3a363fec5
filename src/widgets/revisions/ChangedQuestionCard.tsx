import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChangedQuestion } from '../../shared/api/generated/api.schemas';
import { formatDate } from '../../shared/text/dates';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { AnswerComparison } from './AnswerComparison';

export const ChangedQuestionCard = ({ question }: { question: ChangedQuestion }): ReactElement => {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.titles}>
        <AppText variant="caption" color="textSecondary">
          {t('revisions.questionCaption', {
            quiz: t(`common.quizName.${question.quizKind}`),
            date: formatDate(question.changedAt),
          })}
        </AppText>
        <AppText role="heading" variant="bodyMedium">
          {question.earlierStem}
        </AppText>
      </View>
      <AnswerComparison {...question} />
    </Card>
  );
};

const styles = StyleSheet.create({
  titles: { gap: 4 },
});
