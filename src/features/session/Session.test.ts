import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { createTestContext, TEST_TOKENS } from '../../../test/testContext';
import { getAccount } from '../../shared/api/generated/accounts';
import { Session } from './Session';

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

describe('revocation', () => {
  const waitForRequests = () => new Promise((resolve) => setImmediate(resolve));

  const listLogoutTokens = () =>
    apiMock.history.post
      .filter(({ url }) => url === '/auth/logout')
      .map(({ data }) => JSON.parse(data).refreshToken);

  async function signOutOffline() {
    const context = await createTestContext();
    await context.session.endSession();
    await waitForRequests();
    apiMock.resetHistory();
    return context;
  }

  async function restartSession({ services, store }) {
    const session = new Session(services.tokenStorage, store.dispatch);
    await session.restoreSession();
    await waitForRequests();
    return session;
  }

  it('is sent at the next start after an offline sign-out', async () => {
    const context = await signOutOffline();

    await restartSession(context);

    expect(listLogoutTokens()).toEqual(['refresh']);
  });

  it('is sent at the next sign-in, for the old session only', async () => {
    const { session } = await signOutOffline();

    await session.startSession(NEW_TOKENS);
    await waitForRequests();

    expect(listLogoutTokens()).toEqual(['refresh']);
  });

  it('stays pending for each of two sign-outs', async () => {
    const { session, services } = await signOutOffline();
    await session.startSession(NEW_TOKENS);

    await session.endSession();

    expect(await services.tokenStorage.loadPendingRevocations()).toEqual([
      'refresh',
      'new-refresh',
    ]);
  });

  it.each([
    ['accepts', 204, undefined],
    ['refuses', 401, buildErrorBody('unauthenticated')],
  ])('is dropped once the server %s it', async (_name, status, body) => {
    const context = await signOutOffline();
    apiMock.onPost('/auth/logout').reply(status, body);

    await restartSession(context);

    expect(await context.services.tokenStorage.loadPendingRevocations()).toEqual([]);
  });

  it.each([
    ['a server error', 500, buildErrorBody('internal')],
    ['a rate limit', 429, buildErrorBody('rate_limited')],
    ['a captive portal’s 401', 401, '<html>'],
  ])('stays pending after %s', async (_name, status, body) => {
    const context = await signOutOffline();
    apiMock.onPost('/auth/logout').reply(status, body);

    await restartSession(context);

    expect(await context.services.tokenStorage.loadPendingRevocations()).toEqual(['refresh']);
  });

  it('survives a failed read followed by another sign-out', async () => {
    const context = await signOutOffline();
    const { tokenStorage } = context.services;
    jest
      .spyOn(tokenStorage, 'loadPendingRevocations')
      .mockRejectedValueOnce(new Error('keychain is locked'));
    const session = await restartSession(context);
    await session.startSession(NEW_TOKENS);

    await session.endSession();

    expect(await tokenStorage.loadPendingRevocations()).toEqual(['refresh', 'new-refresh']);
  });

  it('is sent although it cannot be stored', async () => {
    const { session, services } = await createTestContext();
    jest
      .spyOn(services.tokenStorage, 'savePendingRevocations')
      .mockRejectedValue(new Error('keychain is locked'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await session.endSession();
    await waitForRequests();

    expect(listLogoutTokens()).toEqual(['refresh']);
  });

  it('keeps the user signed out if the app stopped before clearing the tokens', async () => {
    const context = await createTestContext();
    await context.services.tokenStorage.savePendingRevocations(['refresh']);

    const session = await restartSession(context);

    expect(session.getTokens()).toBeNull();
  });
});
