import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { MessageSocket } from './MessageSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** The end-to-end tests cover the real client; this fake only lets a test refuse a connection. */
function setUpSocket(apiUrl = 'https://example.org') {
  jest.useFakeTimers();
  const fakeSocket = Object.assign(new EventEmitter(), { active: false, disconnect: jest.fn() });
  io.mockImplementation((_origin, { auth }) =>
    Object.assign(fakeSocket, { connect: jest.fn(() => auth(() => {})) }),
  );
  const tokenProvider = {
    getTokens: () => ({ accessToken: 'expired' }),
    refreshTokens: () => Promise.reject(new Error('simulated network error')),
  };
  const socket = new MessageSocket(apiUrl, tokenProvider, {
    onMessage: jest.fn(),
    onOutdated: jest.fn(),
  });
  socket.setEnabled(true);
  const refuseToken = () => fakeSocket.emit('connect_error', { data: { code: 'unauthenticated' } });
  return { socket, fakeSocket, refuseToken };
}

it.each([
  ['https://example.org', '/socket.io/'],
  ['https://example.org/', '/socket.io/'],
  ['https://example.org/api/v1', '/api/v1/socket.io/'],
])('connects to %s through the path %s', (apiUrl, path) => {
  setUpSocket(apiUrl);

  expect(io).toHaveBeenLastCalledWith('https://example.org', expect.objectContaining({ path }));
});

it('doubles the delay while the server keeps refusing the token', async () => {
  const { fakeSocket, refuseToken } = setUpSocket();
  const startTime = Date.now();
  const attemptTimes = [];
  fakeSocket.connect.mockImplementation(() => {
    attemptTimes.push(Date.now() - startTime);
    refuseToken();
  });

  refuseToken();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});

it('does not reconnect when it is disabled during a token refresh', async () => {
  const { socket, fakeSocket, refuseToken } = setUpSocket();

  refuseToken();
  socket.setEnabled(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});
