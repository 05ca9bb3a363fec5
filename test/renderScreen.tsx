import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { Stack, STACK_OPTIONS } from '../src/app/navigation/stack';
import { SessionContext } from '../src/features/session/Session';
import { UserStorageContext } from '../src/features/session/userStorageContext';
import { AppConfigContext, ServicesContext } from '../src/shared/services/environment';
import { ToastHost } from '../src/shared/ui/ToastHost';
import { createTestContext } from './testContext';

export const TestProviders = ({ context, children }) => (
  <AppConfigContext value={context.config}>
    <ServicesContext value={context.services}>
      <SessionContext value={context.session}>
        <UserStorageContext value={context.storage}>
          <Provider store={context.store}>
            <QueryClientProvider client={context.queryClient}>{children}</QueryClientProvider>
          </Provider>
        </UserStorageContext>
      </SessionContext>
    </ServicesContext>
  </AppConfigContext>
);

/**
 * Renders `component` as the only route, on fake timers. `navigationActions` collects its attempts
 * to navigate elsewhere.
 */
export async function renderScreen(component, { params, ...contextOptions } = {}) {
  jest.useFakeTimers();
  const context = await createTestContext(contextOptions);
  const navigationActions = [];

  await renderAsync(
    <TestProviders context={context}>
      <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Subject" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </TestProviders>,
  );
  return { ...context, navigationActions };
}
