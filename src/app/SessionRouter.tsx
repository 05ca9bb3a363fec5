import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAppSelector } from '../features/store/hooks';
import { createQueryClient } from '../shared/api/queryClient';
import { LaunchView } from '../widgets/auth/LaunchView';
import { ErrorBoundary } from './ErrorBoundary';
import { AccountNavigator } from './navigation/AccountNavigator';
import { NavigationRoot } from './navigation/NavigationRoot';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { UserDataProvider } from './UserDataProvider';

const signedOutQueryClient = createQueryClient();

export const SessionRouter = (): ReactElement => {
  const { isRestored, userId } = useAppSelector((state) => state.session);

  if (!isRestored) {
    return <LaunchView />;
  }
  if (userId === null) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <ErrorBoundary>
          <NavigationRoot>
            <SignedOutNavigator />
          </NavigationRoot>
        </ErrorBoundary>
      </QueryClientProvider>
    );
  }
  return (
    <UserDataProvider key={userId} userId={userId}>
      <ErrorBoundary>
        <NavigationRoot>
          <AccountNavigator />
        </NavigationRoot>
      </ErrorBoundary>
    </UserDataProvider>
  );
};
