import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useNotificationTaps } from '../../features/notifications/useNotificationTaps';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import { QuizzesScreen } from '../../screens/quiz/QuizzesScreen';
import { SheetsScreen } from '../../screens/sheets/SheetsScreen';
import type { TabRoutes } from '../../shared/navigation/routes';
import { DiscussionsTab } from './DiscussionsTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export const HomeTabs = (): ReactElement => {
  // A tap that launched the app needs a mounted navigator.
  useNotificationTaps();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Quizzes" component={QuizzesScreen} />
      <Tabs.Screen name="Sheets" component={SheetsScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Discussions" component={DiscussionsTab} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
};
