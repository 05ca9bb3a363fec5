import { expect } from './test';

const SCROLL_TIMEOUT_MS = 60_000;

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const selectTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Text of the current screen. Inactive tabs stay in the DOM, behind `aria-hidden`. */
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** Scrolls a virtualised list down until it has mounted `locator` and shows it. */
export async function scrollToElement(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  // One evaluation finds and scrolls the element, so the list cannot unmount it in between.
  const scrollOneStep = async () => {
    const isMounted = await locator.evaluateAll(([element]) => {
      element?.scrollIntoViewIfNeeded();
      return element !== undefined;
    });
    if (!isMounted) {
      await page.mouse.wheel(0, height / 2);
    }
    return isMounted;
  };
  const message = `${locator} is mounted`;
  await expect
    .poll(scrollOneStep, { message, intervals: [100], timeout: SCROLL_TIMEOUT_MS })
    .toBe(true);
}
