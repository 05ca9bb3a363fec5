import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeQuiz } from '../../features/messages/messageText';
import type { ConversationDetail } from '../../shared/api/generated/api.schemas';
import { Card } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { TextButton } from '../../shared/ui/TextButton';
import { AttachedOptions } from './AttachedOptions';
import { AttachmentSummary } from './AttachmentSummary';

type AttachmentCardProps = { detail: ConversationDetail; isInitiallyExpanded: boolean };

/** The quiz and question of a conversation, in the version that the learner saw. */
export const AttachmentCard = ({
  detail: { conversation, question },
  isInitiallyExpanded,
}: AttachmentCardProps): ReactElement => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card style={styles.card}>
      <AttachmentSummary title={describeQuiz(conversation)} stem={conversation.questionStem} />
      {conversation.themeWithdrawn && (
        <Notice tone="warning" message={t('messages.question.withdrawn')} />
      )}
      {question?.outdated && <Notice tone="warning" message={t('messages.question.outdated')} />}
      {question && isExpanded && <AttachedOptions question={question} />}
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

const styles = StyleSheet.create({
  card: { gap: 8, padding: 8 },
  toggle: { marginVertical: -6 },
});
