import { PaywallScreen } from '../../screens/subscription/PaywallScreen';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const subscriptionScreens = (
  <Stack.Group>
    <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </Stack.Group>
);
