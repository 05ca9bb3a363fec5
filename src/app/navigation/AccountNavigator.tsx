import type { ReactElement } from 'react';

import { useAccountQuery } from '../../features/account/accountQuery';
import { AccountLoadScreen } from '../../screens/auth/AccountLoadScreen';
import { ApprovedNavigator } from './ApprovedNavigator';
import { Stack, STACK_OPTIONS } from './stack';
import { UnverifiedNavigator } from './UnverifiedNavigator';

/** Selects the screens that the signed-in account's state allows. */
export const AccountNavigator = (): ReactElement => {
  const { data: account } = useAccountQuery();

  if (!account) {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="AccountLoad" component={AccountLoadScreen} />
      </Stack.Navigator>
    );
  }
  if (account.access === 'unverified') {
    return <UnverifiedNavigator verification={account.verification} />;
  }
  return <ApprovedNavigator />;
};
