import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useNotificationTaps } from '../../features/notifications/useNotificationTaps';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { QuizzesScreen } from '../../screens/quiz/QuizzesScreen';
import type { TabRoutes } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export const HomeTabs = (): ReactElement => {
  // A tap that launched the app needs a mounted navigator.
  useNotificationTaps();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Quizzes" component={QuizzesScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
};
