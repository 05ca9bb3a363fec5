import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { createDevConfig } from '../dev/config';
import { App } from '../src/app/App';
import { createFakeTokenStorage, TEST_TOKENS } from './testContext';

jest.mock('../src/features/messages/MessageSocket');

const SETTLE_STEP_MS = 200;
const SETTLE_STEP_COUNT = 5;

/** The whole app, on a phone that has a stored session. */
export const createSignedInApp = () => (
  <App
    config={createDevConfig('http://localhost')}
    services={{ tokenStorage: createFakeTokenStorage(TEST_TOKENS) }}
  />
);

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** `act` defers renders until it returns, so each request that follows a render takes a step. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

export async function renderApp() {
  jest.useFakeTimers();
  await renderAsync(createSignedInApp());
  await settleApp();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await settleApp();
}

export const selectTab = (name) => pressElement(screen.getByRole('tab', { name }));
