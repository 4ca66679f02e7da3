import type { Page } from '@playwright/test';

/** Sets the root font size, which the preview and the public pages follow. */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}
