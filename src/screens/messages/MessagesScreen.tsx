import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversationsQuery } from '../../features/messages/messageQueries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ConversationCard } from '../../widgets/messages/ConversationCard';
import { ConversationList } from '../../widgets/messages/ConversationList';

export const MessagesScreen = ({ navigation }: ScreenProps<'Messages'>): ReactElement => {
  const { t } = useTranslation();
  const conversationsQuery = useConversationsQuery('learner');

  return (
    <Screen>
      <NavigationBar title={t('messages.title')} />
      <ConversationList
        query={conversationsQuery}
        renderItem={({ item }) => <ConversationCard conversation={item} side="learner" />}
        emptyState={
          <EmptyState
            icon={Mail}
            title={t('messages.emptyTitle')}
            message={t('messages.emptyMessage')}
            action={{
              label: t('messages.emptyAction'),
              onPress: () => navigation.popTo('Home', { screen: 'Quizzes' }),
            }}
          />
        }
      />
    </Screen>
  );
};
