import AxeBuilder from '@axe-core/playwright';

import { COLOR_SCHEMES } from '../../src/shared/tokens/colors';
import { expect } from './test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const ANIMATION_TIMEOUT_MS = 550;
const INSET_TIMEOUT_MS = 100;
const SCHEME_ATTEMPT_TIMEOUT_MS = 5_000;
const SCHEME_TIMEOUT_MS = 30_000;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

const waitForIdleFrame = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
      ),
  );

/**
 * The preview's insets follow the viewport, but an open bottom sheet reads them only when its
 * container's height changes. The second step changes that height once the new insets apply.
 */
async function resizeViewport(page, { width, height }) {
  if (page.viewportSize().height === height) {
    return;
  }
  await page.setViewportSize({ width, height: height + 1 });
  await page.waitForTimeout(INSET_TIMEOUT_MS);
  await waitForIdleFrame(page);
  await page.setViewportSize({ width, height });
}

/** Runs in the page. */
function isBackgroundUnused(hexColor) {
  // A style declaration converts the colour to the notation of computed styles.
  const { style } = document.createElement('div');
  style.backgroundColor = hexColor;
  return [...document.querySelectorAll('div')].every(
    (element) => getComputedStyle(element).backgroundColor !== style.backgroundColor,
  );
}

/** The app can miss a change of scheme that occurs while it renders, so the change is repeated. */
async function applyColorScheme(page, colorScheme) {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await expect(async () => {
    await page.emulateMedia({ colorScheme: otherScheme });
    await waitForIdleFrame(page);
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(isBackgroundUnused, COLOR_SCHEMES[otherScheme].background, {
      timeout: SCHEME_ATTEMPT_TIMEOUT_MS,
    });
  }).toPass({ timeout: SCHEME_TIMEOUT_MS });
}

/** Saves the current screen at both sizes in both schemes, and checks it with axe. */
export async function captureScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await resizeViewport(page, viewport);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    for (const colorScheme of ['dark', 'light']) {
      await applyColorScheme(page, colorScheme);
      await waitForIdleFrame(page);
      await page.screenshot({
        path: `build/screenshots/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
  await resizeViewport(page, VIEWPORTS[0]);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
