import type { ReactElement } from 'react';

import type { ScreenProps } from '../../shared/navigation/routes';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { DiscussionGate } from '../../widgets/discussions/DiscussionGate';
import { ThreadList } from '../../widgets/discussions/ThreadList';

export const ThreadsScreen = ({ route }: ScreenProps<'Threads'>): ReactElement => (
  <Screen>
    <NavigationBar title={route.params.themeTitle} />
    <DiscussionGate>
      <ThreadList {...route.params} />
    </DiscussionGate>
  </Screen>
);
