import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItem, StyleSheet, View } from 'react-native';

import { useConversationsQuery } from '../../features/messages/messageQueries';
import type { Conversation } from '../../shared/api/generated/api.schemas';
import { SPACING } from '../../shared/tokens/layout';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { ConversationCard } from '../../widgets/messages/ConversationCard';
import { ConversationList } from '../../widgets/messages/ConversationList';

export const InboxScreen = (): ReactElement => {
  const { t } = useTranslation();
  const conversationsQuery = useConversationsQuery('staff');

  const renderConversation: ListRenderItem<Conversation> = ({ item, index }) => {
    const startsSection =
      conversationsQuery.data?.[index - 1]?.awaitingReply !== item.awaitingReply;
    return (
      <View style={styles.item}>
        {startsSection && (
          <SectionLabel>
            {t(item.awaitingReply ? 'messages.inbox.unanswered' : 'messages.inbox.answered')}
          </SectionLabel>
        )}
        <ConversationCard conversation={item} side="staff" />
      </View>
    );
  };

  return (
    <Screen>
      <NavigationBar title={t('messages.inbox.title')} />
      <ConversationList
        query={conversationsQuery}
        renderItem={renderConversation}
        emptyState={
          <EmptyState
            icon={Inbox}
            hue="teal"
            title={t('messages.inbox.emptyTitle')}
            message={t('messages.inbox.emptyMessage')}
            action={{ label: t('messages.inbox.emptyAction'), onPress: conversationsQuery.refetch }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  item: { gap: SPACING.gap },
});
