import { buildSubscription } from '../../../test/subscriptionFixtures';
import { calculateYearlySaving, getManageUrl } from './subscriptionRules';

const buildPlans = (monthlyMicros, yearlyMicros) => [
  { plan: 'monthly', priceMicros: monthlyMicros },
  { plan: 'yearly', priceMicros: yearlyMicros },
];

it('rounds the yearly saving down', () => {
  expect(calculateYearlySaving(buildPlans(10_000_000, 100_000_000))).toBe(16);
});

it('reports no saving when the yearly plan costs more', () => {
  expect(calculateYearlySaving(buildPlans(1_000_000, 13_000_000))).toBe(0);
});

it('reports no saving without a monthly plan', () => {
  expect(calculateYearlySaving([{ plan: 'yearly', priceMicros: 1_000_000 }])).toBe(0);
});

it('links a Google Play subscription to its product', () => {
  expect(getManageUrl(buildSubscription({ store: 'google', productId: 'posolo' }))).toBe(
    'https://play.google.com/store/account/subscriptions?sku=posolo&package=app.posolo.mobile',
  );
});
