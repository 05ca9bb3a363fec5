import type { ReactElement } from 'react';

import { DiscussionThemesScreen } from '../../screens/discussions/DiscussionThemesScreen';
import { ThreadsScreen } from '../../screens/discussions/ThreadsScreen';
import { Stack, STACK_OPTIONS } from './stack';

/**
 * `Threads` is also a root route. Opened from this stack it keeps the tab bar; opened from a result
 * or a sheet, Back returns there.
 */
export const DiscussionsTab = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="DiscussionThemes" component={DiscussionThemesScreen} />
    <Stack.Screen name="Threads" component={ThreadsScreen} />
  </Stack.Navigator>
);
