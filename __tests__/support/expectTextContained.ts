import { expect, type Page } from '@playwright/test';

/** Fails the test, without stopping it, if a visible text extends past a side of its parent. */
export async function expectTextContained(page: Page, label: string) {
  const overflowingTexts = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((element) => {
        if (!element.checkVisibility({ visibilityProperty: true })) return false;
        const bounds = element.getBoundingClientRect();
        const parentBounds = element.parentElement!.getBoundingClientRect();
        return Math.max(parentBounds.left - bounds.left, bounds.right - parentBounds.right) > 1;
      })
      .map(({ textContent }) => textContent),
  );
  expect.soft(overflowingTexts, `overflowing text in ${label}`).toEqual([]);
}
