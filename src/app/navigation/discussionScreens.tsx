import { BlockedMembersScreen } from '../../screens/discussions/BlockedMembersScreen';
import { EditReplyScreen } from '../../screens/discussions/EditReplyScreen';
import { EditThreadScreen } from '../../screens/discussions/EditThreadScreen';
import { NewThreadScreen } from '../../screens/discussions/NewThreadScreen';
import { ThreadScreen } from '../../screens/discussions/ThreadScreen';
import { ThreadsScreen } from '../../screens/discussions/ThreadsScreen';
import { ReportsScreen } from '../../screens/moderation/ReportsScreen';
import { SuspendedMembersScreen } from '../../screens/moderation/SuspendedMembersScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const discussionScreens = (
  <Stack.Group>
    <Stack.Screen name="Threads" component={ThreadsScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="NewThread" component={NewThreadScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="EditThread" component={EditThreadScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="EditReply" component={EditReplyScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
  </Stack.Group>
);

export const moderationScreens = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="SuspendedMembers" component={SuspendedMembersScreen} />
  </Stack.Group>
);
