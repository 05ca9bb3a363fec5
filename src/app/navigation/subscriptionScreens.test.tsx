import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { pressButton } from '../../../test/formActions';
import { TestProviders } from '../../../test/renderScreen';
import { mockReceiptAcceptance } from '../../../test/subscriptionFixtures';
import { createTestContext } from '../../../test/testContext';
import { useAccessDenialHandler } from '../../features/account/useAccessDenialHandler';
import { sendRequest } from '../../shared/api/client';
import { Stack, STACK_OPTIONS } from './stack';
import { subscriptionScreens } from './subscriptionScreens';

const navigation = createNavigationContainerRef();

const listRouteNames = () => navigation.getRootState().routes.map(({ name }) => name);
const fetchGatedText = () => sendRequest({ url: '/gated' });

const GatedScreen = () => {
  const { data } = useQuery({ queryKey: ['gated'], queryFn: fetchGatedText });
  return <Text>{data}</Text>;
};

const Navigator = () => {
  useAccessDenialHandler();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Gated" component={GatedScreen} />
      <Stack.Screen name="Destination" component={View} />
      {subscriptionScreens}
    </Stack.Navigator>
  );
};

/** The cached account has full access, but the server answers 403 until it receives a receipt. */
async function renderAfterLapse() {
  jest.useFakeTimers();
  const server = mockReceiptAcceptance();
  const refusal = [403, buildErrorBody('subscription_required')];
  apiMock.onGet('/gated').reply(() => (server.access === 'full' ? [200, 'Gated text'] : refusal));
  await renderAsync(
    <TestProviders context={await createTestContext({ services: { billing: new FakeBilling() } })}>
      <NavigationContainer ref={navigation}>
        <Navigator />
      </NavigationContainer>
    </TestProviders>,
  );
  await screen.findByText('Keep your practice up to date');
  return server;
}

it('reloads the refused screen after a purchase', async () => {
  await renderAfterLapse();

  await pressButton('Buy yearly plan');

  expect(await screen.findByText('Gated text')).toBeVisible();
});

it('does not reopen a dismissed Paywall on return to the foreground', async () => {
  await renderAfterLapse();
  await pressButton('Close');

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(1000);
  });

  expect(listRouteNames()).toEqual(['Gated']);
});

it('keeps the destination when another request is refused', async () => {
  await renderAfterLapse();
  await act(async () => navigation.navigate('Paywall', { destination: { name: 'Destination' } }));
  await act(() => expect(fetchGatedText()).rejects.toThrow());

  await pressButton('Buy yearly plan');

  await waitFor(() => expect(listRouteNames()).toEqual(['Gated', 'Destination']));
});

it('replaces the screen under the Paywall when the destination asks for it', async () => {
  await renderAfterLapse();
  const destination = { name: 'Destination', mode: 'replace' };
  await act(async () => navigation.navigate('Paywall', { destination }));

  await pressButton('Buy yearly plan');

  await waitFor(() => expect(listRouteNames()).toEqual(['Destination']));
});

it('opens the destination without a purchase if the subscription was renewed elsewhere', async () => {
  const server = await renderAfterLapse();
  await pressButton('Close');
  server.access = 'full';

  await act(async () => navigation.navigate('Paywall', { destination: { name: 'Destination' } }));

  await waitFor(() => expect(listRouteNames()).toEqual(['Gated', 'Destination']));
});
