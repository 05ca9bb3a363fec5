import { buildAccount } from './accountFixtures';
import { apiMock } from './apiMock';

export const buildSubscription = (overrides = {}) => ({
  store: 'apple',
  productId: 'posolo.yearly',
  plan: 'yearly',
  state: 'active',
  expiresAt: '2028-01-09T12:00:00Z',
  autoRenews: true,
  ...overrides,
});

export const mockSubscription = (subscription) =>
  apiMock.onGet('/subscriptions/current').reply(200, { subscription });

/** Mocks a server that grants full access once it has received a receipt. Returns its state. */
export function mockReceiptAcceptance() {
  const server = { access: 'lapsed' };
  apiMock.onGet('/account').reply(() => [200, buildAccount({ access: server.access })]);
  apiMock.onPost('/subscriptions/verify').reply(() => {
    server.access = 'full';
    return [200, { outcome: 'entitled' }];
  });
  return server;
}
