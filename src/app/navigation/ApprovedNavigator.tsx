import type { ReactElement } from 'react';

import { useAccount } from '../../features/account/accountQuery';
import { BackgroundTasks } from '../BackgroundTasks';
import { accountScreens } from './accountScreens';
import { discussionScreens, moderationScreens } from './discussionScreens';
import { editorScreens } from './editorScreens';
import { HomeTabs } from './HomeTabs';
import { messageScreens } from './messageScreens';
import { quizScreens } from './quizScreens';
import { sheetScreens } from './sheetScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { subscriptionScreens } from './subscriptionScreens';
import { verifierScreens } from './verifierScreens';

export const ApprovedNavigator = (): ReactElement => {
  const { role } = useAccount();
  return (
    <>
      <BackgroundTasks />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {quizScreens}
        {messageScreens}
        {subscriptionScreens}
        {sheetScreens}
        {discussionScreens}
        {accountScreens}
        {role === 'trainer' && editorScreens}
        {role === 'trainer' && moderationScreens}
        {role === 'verifier' && verifierScreens}
      </Stack.Navigator>
    </>
  );
};
