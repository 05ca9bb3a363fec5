import type { ReactElement } from 'react';

import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { Stack, STACK_OPTIONS } from './stack';

export const SignedOutNavigator = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Navigator>
);
