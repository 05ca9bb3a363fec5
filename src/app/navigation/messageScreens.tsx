import { ConversationScreen } from '../../screens/messages/ConversationScreen';
import { InboxScreen } from '../../screens/messages/InboxScreen';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { Stack } from './stack';

export const messageScreens = (
  <Stack.Group>
    <Stack.Screen name="Messages" component={MessagesScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="Conversation" component={ConversationScreen} />
  </Stack.Group>
);
