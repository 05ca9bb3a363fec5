import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeQuestion } from '../../features/editor/editorText';
import type { QuestionDraft } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { CorrectMark } from './CorrectMark';

type QuestionSummaryProps = { question: QuestionDraft; index: number; chip?: ReactNode };

/** A whole question with its answer key, read-only. */
export const QuestionSummary = ({ question, index, chip }: QuestionSummaryProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {describeQuestion(question, index)}
        </AppText>
        {chip}
      </View>
      <AppText variant="bodyMedium">{question.stem || t('editor.question.untitled')}</AppText>
      {question.options.map(({ optionKey, text, correct }) => (
        <View key={optionKey} accessible style={styles.row}>
          <CorrectMark kind={question.multiple ? 'checkbox' : 'radio'} isCorrect={correct} />
          <AppText variant="explanation" style={styles.text}>
            {text}
          </AppText>
          {correct && (
            <AppText variant="caption" color="successText">
              {t('editor.question.correct')}
            </AppText>
          )}
        </View>
      ))}
      <Divider />
      <AppText
        variant="label"
        color={question.explanation === '' ? 'warningText' : 'textSecondary'}
      >
        {question.explanation || t('editor.question.noExplanation')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
