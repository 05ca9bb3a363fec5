export type SubscriptionRoutes = {
  /** `destination` is the route that replaces the Paywall after a purchase. */
  Paywall: { destination: { name: string; params?: object } } | undefined;
};
