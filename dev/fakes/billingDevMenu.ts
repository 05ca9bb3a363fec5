import { DevSettings } from 'react-native';

import { BILLING_SCENARIOS, type FakeBilling } from './FakeBilling';

/** Adds the controls of `billing` to React Native's Dev Menu. */
export function addBillingMenuItems(billing: FakeBilling): void {
  for (const scenario of BILLING_SCENARIOS) {
    DevSettings.addMenuItem(`Store: ${scenario}`, () => {
      billing.scenario = scenario;
    });
  }
  DevSettings.addMenuItem('Store: confirm pending purchases', () =>
    billing.confirmPendingPurchases(),
  );
  DevSettings.addMenuItem('Store: clear purchases', () => billing.clearPurchases());
}
