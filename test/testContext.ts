import { createDevConfig } from '../dev/config';
import { accountQuery } from '../src/features/account/accountQuery';
import { Session } from '../src/features/session/Session';
import { createAppStore } from '../src/features/store/store';
import { configureApiClient } from '../src/shared/api/client';
import { createQueryClient } from '../src/shared/api/queryClient';
import { UserStorage } from '../src/shared/storage/UserStorage';
import { buildAccount } from './accountFixtures';

export const TEST_TOKENS = {
  userId: buildAccount().id,
  accessToken: 'access',
  refreshToken: 'refresh',
};

export function createFakeTokenStorage(initialTokens = null) {
  let storedTokens = initialTokens;
  let pendingRevocations = [];
  return {
    loadTokens: async () => storedTokens,
    saveTokens: async (tokens) => (storedTokens = tokens),
    clearTokens: async () => (storedTokens = null),
    loadPendingRevocations: async () => pendingRevocations,
    savePendingRevocations: async (refreshTokens) => (pendingRevocations = refreshTokens),
  };
}

/** The dependencies of a signed-in user whose account is already in the cache. */
export async function createTestContext({ account, services: serviceOverrides } = {}) {
  const config = createDevConfig('http://localhost');
  const services = { tokenStorage: createFakeTokenStorage(), ...serviceOverrides };
  const store = createAppStore();
  const session = new Session(services.tokenStorage, store.dispatch);
  configureApiClient(config.apiUrl, session);
  await session.startSession(TEST_TOKENS);

  const queryClient = createQueryClient();
  // A finite gcTime starts timers that outlive the test.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setQueryData(accountQuery.queryKey, buildAccount(account));

  return {
    config,
    services,
    store,
    session,
    queryClient,
    storage: new UserStorage(TEST_TOKENS.userId),
  };
}
