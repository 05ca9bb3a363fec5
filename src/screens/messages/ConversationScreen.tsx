import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConversationQuery, useMessagesQuery } from '../../features/messages/messageQueries';
import { getVisibleData } from '../../shared/api/queries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { RADII } from '../../shared/tokens/layout';
import { Chip } from '../../shared/ui/Chip';
import { ErrorState } from '../../shared/ui/ErrorState';
import { KeyboardInset } from '../../shared/ui/KeyboardInset';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { ConversationFooter } from '../../widgets/messages/ConversationFooter';
import { MessageList } from '../../widgets/messages/MessageList';

export const ConversationScreen = ({ route }: ScreenProps<'Conversation'>): ReactElement => {
  const { t } = useTranslation();
  const { conversationId, side } = route.params;
  const detailQuery = useConversationQuery(side, conversationId);
  const messagesQuery = useMessagesQuery(side, conversationId);
  const detail = getVisibleData(detailQuery);
  const error = detailQuery.error ?? messagesQuery.error;
  const inboxConversation = side === 'staff' ? detail?.conversation : undefined;
  const profession = inboxConversation?.learnerProfession;

  return (
    <Screen>
      <NavigationBar
        title={inboxConversation?.learnerName ?? t(`messages.conversation.title.${side}`)}
        trailing={
          profession && <Chip tone="neutral" label={t(`common.profession.${profession}`)} />
        }
      />
      {detail && messagesQuery.data ? (
        <KeyboardInset>
          <MessageList detail={detail} query={messagesQuery} side={side} />
          <ConversationFooter conversation={detail.conversation} side={side} />
        </KeyboardInset>
      ) : (
        <ScrollContent>
          {error ? (
            <ErrorState
              title={t('messages.conversation.loadFailed')}
              error={error}
              onRetry={() => Promise.all([detailQuery.refetch(), messagesQuery.refetch()])}
            />
          ) : (
            <ConversationSkeleton />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
};

const ConversationSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonBlock height={136} radius={RADII.card} />
    <View style={styles.outgoing}>
      <SkeletonBlock width="70%" height={66} radius={RADII.nested} />
    </View>
    <SkeletonBlock width="80%" height={88} radius={RADII.nested} />
  </Skeleton>
);

const styles = StyleSheet.create({
  outgoing: { alignItems: 'flex-end' },
});
