import { screen } from '@testing-library/react-native';

import { buildSubmission } from '../../../test/accountFixtures';
import { apiMock, buildPage } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { VerificationQueueScreen } from './VerificationQueueScreen';

it('shows the empty state of an empty queue', async () => {
  apiMock.onGet('/staff/verifications').reply(200, buildPage([]));

  await renderScreen(VerificationQueueScreen);

  expect(await screen.findByText('Nothing to verify')).toBeOnTheScreen();
});

it('offers Retry after a failed load', async () => {
  await renderScreen(VerificationQueueScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('marks a count that the server has capped', async () => {
  apiMock.onGet('/staff/verifications').reply(200, buildPage([buildSubmission()], 'cursor'));
  apiMock.onGet('/staff/verifications/count').reply(200, { pendingCount: 100 });

  await renderScreen(VerificationQueueScreen);

  expect(await screen.findByText('99+ waiting')).toBeOnTheScreen();
});
