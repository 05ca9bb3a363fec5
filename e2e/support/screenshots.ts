import AxeBuilder from '@axe-core/playwright';

import { expect } from './test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const ANIMATION_TIMEOUT_MS = 550;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Saves the current screen at both sizes in both schemes, and checks it with axe. */
export async function captureScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () =>
          new Promise((resolve) =>
            requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
          ),
      );
      await page.screenshot({
        path: `build/screenshots/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
