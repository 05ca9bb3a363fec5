import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeLastMessage, describeQuiz } from '../../features/messages/messageText';
import type { Conversation } from '../../shared/api/generated/api.schemas';
import type { ConversationSide } from '../../shared/navigation/messageRoutes';
import { formatRelativeTime } from '../../shared/text/dates';
import { joinDetails } from '../../shared/text/details';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Avatar } from '../../shared/ui/Avatar';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { Touchable } from '../../shared/ui/Touchable';
import { ThemeBadge } from '../themes/ThemeBadge';
import { AttachmentSummary } from './AttachmentSummary';

type ConversationCardProps = { conversation: Conversation; side: ConversationSide };

/** Headed by the theme for a learner, and by the learner for staff. */
export const ConversationCard = ({ conversation, side }: ConversationCardProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, learnerId, learnerName, learnerProfession, quizKind, unreadCount } = conversation;
  const { badge, title, detail, attachmentTitle } =
    side === 'staff'
      ? {
          badge: <Avatar userId={learnerId} displayName={learnerName} />,
          title: learnerName ?? t('messages.conversation.title.staff'),
          detail: learnerProfession && t(`common.profession.${learnerProfession}`),
          attachmentTitle: describeQuiz(conversation),
        }
      : {
          badge: (
            <ThemeBadge themeId={conversation.themeId} category={conversation.themeCategory} />
          ),
          title: conversation.themeTitle,
          detail: conversation.awaitingReply && t('messages.awaitingReply'),
          attachmentTitle: t(`common.quizName.${quizKind}`),
        };

  return (
    <Touchable onPress={() => navigation.navigate('Conversation', { conversationId: id, side })}>
      <Card>
        <View style={styles.header}>
          {badge}
          <View style={styles.titles}>
            <AppText variant="bodyMedium">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(detail, formatRelativeTime(conversation.lastMessageAt))}
            </AppText>
          </View>
          {unreadCount > 0 && <Chip label={t('messages.newCount', { total: unreadCount })} />}
        </View>
        <AppText
          variant={unreadCount > 0 ? 'labelMedium' : 'label'}
          color={unreadCount > 0 ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {describeLastMessage(conversation, side)}
        </AppText>
        <AttachmentSummary isMuted title={attachmentTitle} stem={conversation.questionStem} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1 },
});
