import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import { MESSAGE_LIMITS, useMessageForm } from '../../features/messages/useMessageForm';
import { describeError } from '../../shared/api/describeError';
import type { Conversation } from '../../shared/api/generated/api.schemas';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { ConversationSide } from '../../shared/navigation/messageRoutes';
import { Button } from '../../shared/ui/Button';
import { Composer } from '../../shared/ui/Composer';
import { Footer } from '../../shared/ui/Footer';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';

type ConversationFooterProps = { conversation: Conversation; side: ConversationSide };

export const ConversationFooter = ({
  conversation: { id, quizId, questionId },
  side,
}: ConversationFooterProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isLocked } = useSubscriberNavigation();
  const form = useMessageForm(side === 'staff' ? { conversationId: id } : { quizId, questionId });

  if (isLocked) {
    return (
      <Footer followsKeyboard={false}>
        <Button
          icon={Lock}
          label={t('messages.conversation.locked')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Footer>
    );
  }
  return (
    <Footer followsKeyboard={false}>
      <OfflineNotice message={t('messages.conversation.offline')} />
      <Composer
        label={t(`messages.conversation.composerLabel.${side}`)}
        value={form.text}
        limits={MESSAGE_LIMITS}
        isSending={form.isSending}
        errorMessage={form.error && isOnline ? describeError(form.error) : undefined}
        onChange={form.changeText}
        onSend={form.submitMessage}
      />
    </Footer>
  );
};
