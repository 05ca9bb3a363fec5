import { expect, test as baseTest } from '@playwright/test';

/** Chromium's own report of a failed request, which tests of refusals and outages cause. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend({
  /** Fails the test if the app logs an error or throws. */
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** A page on another phone, for a second user. */
  secondPage: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
