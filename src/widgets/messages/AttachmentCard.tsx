import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeQuiz } from '../../features/messages/messageText';
import type { AttachedQuestion, ConversationDetail } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { TextButton } from '../../shared/ui/TextButton';
import { OutcomeHeading } from '../quiz/OutcomeHeading';
import { QuestionView } from '../quiz/QuestionView';
import { AttachmentSummary } from './AttachmentSummary';

type AttachmentCardProps = { detail: ConversationDetail; isInitiallyExpanded: boolean };

/** The quiz and question of a conversation. It expands to the question as the learner saw it. */
export const AttachmentCard = ({
  detail: { conversation, question },
  isInitiallyExpanded,
}: AttachmentCardProps): ReactElement => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card style={styles.card}>
      <AttachmentSummary
        title={describeQuiz(conversation)}
        stem={isExpanded ? null : conversation.questionStem}
      />
      {conversation.themeWithdrawn && (
        <Notice tone="warning" message={t('messages.question.withdrawn')} />
      )}
      {question?.outdated && <Notice tone="warning" message={t('messages.question.outdated')} />}
      {question && isExpanded && <QuestionDetails question={question} />}
      {question && (
        <View style={styles.toggle}>
          <TextButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={t(`messages.question.${isExpanded ? 'hideOptions' : 'showOptions'}`)}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
};

const QuestionDetails = ({ question }: { question: AttachedQuestion }): ReactElement => {
  const { t } = useTranslation();
  const { prompt, answered, feedback } = question;
  const correctOptions = prompt.options.filter(({ id }) => feedback?.correctOptionIds.includes(id));

  return (
    <View style={styles.details}>
      <QuestionView
        question={prompt}
        selectedOptionIds={feedback?.selectedOptionIds ?? []}
        feedback={answered && feedback ? feedback : undefined}
      />
      {feedback && (
        <View style={styles.explanation}>
          {answered ? (
            <OutcomeHeading state={feedback.outcome} />
          ) : (
            <View>
              <AppText variant="caption" color="textSecondary">
                {t('messages.question.notAnswered')}
              </AppText>
              <AppText variant="bodyMedium" color="successText">
                {t('messages.question.answerKey', {
                  count: correctOptions.length,
                  options: correctOptions.map(({ text }) => text).join('; '),
                })}
              </AppText>
            </View>
          )}
          <AppText variant="explanation">{feedback.explanation}</AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, padding: 8 },
  toggle: { marginVertical: -6 },
  details: { gap: 14, padding: 4 },
  explanation: { gap: 8, paddingHorizontal: 4 },
});
