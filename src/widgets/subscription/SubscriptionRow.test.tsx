import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { buildSubscription, mockSubscription } from '../../../test/subscriptionFixtures';
import { SubscriptionRow } from './SubscriptionRow';

it.each([
  [{}, 'Yearly · renews 9 Jan 2028'],
  [{ plan: 'monthly', autoRenews: false }, 'Monthly · ends 9 Jan 2028'],
  [{ state: 'grace' }, 'Yearly · payment due'],
  [{ state: 'expired' }, 'Yearly · ended 9 Jan 2028'],
  [{ state: 'revoked' }, 'Yearly · refunded'],
])('summarises %j as "%s"', async (overrides, expectedSummary) => {
  mockSubscription(buildSubscription(overrides));

  await renderScreen(SubscriptionRow);

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
});

it('opens the Paywall for an account that has never subscribed', async () => {
  mockSubscription(null);
  const { navigationActions } = await renderScreen(SubscriptionRow);

  await userEvent.press(await screen.findByRole('button', { name: /Not subscribed/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});
