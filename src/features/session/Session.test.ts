import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { createTestContext, TEST_TOKENS } from '../../../test/testContext';
import { getAccount } from '../../shared/api/generated/accounts';

const NEW_TOKENS = { ...TEST_TOKENS, accessToken: 'new-access', refreshToken: 'new-refresh' };

async function setUpExpiredAccessToken() {
  apiMock
    .onGet('/account')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer new-access'
        ? [200, { id: 'user' }]
        : [401, buildErrorBody('unauthenticated')],
    );
  return createTestContext();
}

it('retries a rejected request with a refreshed token', async () => {
  await setUpExpiredAccessToken();
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await expect(getAccount()).resolves.toEqual({ id: 'user' });
});

it('shares one refresh between concurrent requests', async () => {
  await setUpExpiredAccessToken();
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(apiMock.history.post).toHaveLength(1);
});

it('stores the rotated tokens', async () => {
  const { services } = await setUpExpiredAccessToken();
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await getAccount();

  await expect(services.tokenStorage.loadTokens()).resolves.toEqual(NEW_TOKENS);
});

it('completes the request when the rotated tokens cannot be stored', async () => {
  const { services } = await setUpExpiredAccessToken();
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  jest
    .spyOn(services.tokenStorage, 'saveTokens')
    .mockRejectedValue(new Error('keychain is locked'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await expect(getAccount()).resolves.toEqual({ id: 'user' });
});

it('signs out when the server refuses the refresh token', async () => {
  const { store } = await setUpExpiredAccessToken();
  apiMock.onPost('/auth/refresh').reply(401, buildErrorBody('unauthenticated'));

  await expect(getAccount()).rejects.toThrow();

  expect(store.getState().session.userId).toBeNull();
});

it.each([
  ['a network error', (handler) => handler.networkError()],
  ['a server error', (handler) => handler.reply(500, buildErrorBody('internal'))],
  ['a captive portal’s 401', (handler) => handler.reply(401, '<html>')],
])('stays signed in when the refresh meets %s', async (_name, mockFailure) => {
  const { store } = await setUpExpiredAccessToken();
  mockFailure(apiMock.onPost('/auth/refresh'));

  await expect(getAccount()).rejects.toThrow();

  expect(store.getState().session.userId).toBe(TEST_TOKENS.userId);
});

it('discards tokens that arrive after a sign-out', async () => {
  const { session } = await setUpExpiredAccessToken();
  apiMock.onPost('/auth/refresh').reply(async () => {
    await session.endSession();
    return [200, NEW_TOKENS];
  });

  await expect(getAccount()).rejects.toThrow();

  expect(session.getTokens()).toBeNull();
});
