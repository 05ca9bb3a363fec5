import type { ReactElement } from 'react';

import { ProfileSetupScreen } from '../../screens/verification/ProfileSetupScreen';
import { WaitingScreen } from '../../screens/verification/WaitingScreen';
import type { Account } from '../../shared/api/generated/api.schemas';
import { accountScreens } from './accountScreens';
import { Stack, STACK_OPTIONS } from './stack';

/** A change of `verification` removes the open route, and the stack restarts at its first screen. */
export const UnverifiedNavigator = ({
  verification,
}: Pick<Account, 'verification'>): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {verification === 'none' ? (
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    ) : (
      <Stack.Screen name="Waiting" component={WaitingScreen} />
    )}
    {verification === 'rejected' && (
      <Stack.Screen name="ProofResubmission" component={ProfileSetupScreen} />
    )}
    {accountScreens}
  </Stack.Navigator>
);
