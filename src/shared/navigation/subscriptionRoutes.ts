/** The navigation that the Paywall interrupted, and resumes after a purchase. */
export type PaywallDestination = { name: string; params?: object; mode?: 'push' | 'replace' };

export type SubscriptionRoutes = {
  Paywall: { destination: PaywallDestination } | undefined;
  Subscription: undefined;
};
