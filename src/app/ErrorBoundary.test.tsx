import { onlineManager } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '../../test/formActions';
import { TestProviders } from '../../test/renderScreen';
import { createTestContext } from '../../test/testContext';
import { accountQuery } from '../features/account/accountQuery';
import { ErrorBoundary } from './ErrorBoundary';

/** Renders a child that throws until the boundary has caught its error. */
async function renderFailingChild() {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  const Child = () => {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  };
  const context = await createTestContext();
  await renderAsync(
    <TestProviders context={context}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </TestProviders>,
  );
  isFailing = false;
  return context;
}

it('shows a message when a child throws', async () => {
  await renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the child again on Retry', async () => {
  await renderFailingChild();

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('clears the query cache on Retry while online', async () => {
  const { queryClient } = await renderFailingChild();

  await pressButton('Retry');

  expect(queryClient.getQueryData(accountQuery.queryKey)).toBeUndefined();
});

it('keeps the query cache on Retry while offline', async () => {
  const { queryClient } = await renderFailingChild();
  onlineManager.setOnline(false);

  await pressButton('Retry');

  expect(queryClient.getQueryData(accountQuery.queryKey)).toBeDefined();
});
