import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuizKind, ThemeQuestionStatistics } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { QuestionStatisticsCard } from './QuestionStatisticsCard';

const QUIZ_KINDS: QuizKind[] = ['synthesis', 'practical'];

export const ThemeStatisticsView = ({
  statistics: { themeTitle, questions },
}: {
  statistics: ThemeQuestionStatistics;
}): ReactElement => {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<QuizKind>('synthesis');
  const quizQuestions = questions.filter(({ quizKind }) => quizKind === selectedKind);

  const buildTabLabel = (kind: QuizKind): string => {
    const quiz = t(`common.quizKind.${kind}`);
    const total = questions.filter(({ quizKind, flagged }) => quizKind === kind && flagged).length;
    return total > 0 ? t('questionStatistics.flaggedTab', { quiz, total }) : quiz;
  };

  return (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {themeTitle}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('questionStatistics.method')}
        </AppText>
      </View>
      <SegmentedTabs
        segments={QUIZ_KINDS.map((kind) => ({ value: kind, label: buildTabLabel(kind) }))}
        value={selectedKind}
        onChange={setSelectedKind}
      />
      {quizQuestions.map((question, index) => (
        <QuestionStatisticsCard
          key={question.id}
          statistics={question}
          questionIndex={index}
          questionCount={quizQuestions.length}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  titles: { gap: 4, paddingHorizontal: 4 },
});
