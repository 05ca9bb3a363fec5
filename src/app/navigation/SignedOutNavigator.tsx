import type { ReactElement } from 'react';

import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { Stack, STACK_OPTIONS } from './stack';

export const SignedOutNavigator = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Navigator>
);
