export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const selectTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Text of the current screen. Inactive tabs stay in the DOM, behind `aria-hidden`. */
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** Scrolls a virtualised list until it has mounted `locator`. */
export async function scrollToElement(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  while ((await locator.count()) === 0) {
    await page.mouse.wheel(0, height / 2);
    await page.waitForTimeout(100);
  }
  await locator.scrollIntoViewIfNeeded();
}
