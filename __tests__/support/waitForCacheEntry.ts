import type { Page } from '@playwright/test';

/** Waits until the offline cache of `page` has an entry whose key ends with `keySuffix`. */
export async function waitForCacheEntry(page: Page, keySuffix: string) {
  await page.waitForFunction(
    (suffix) => Object.keys(localStorage).some((key) => key.endsWith(suffix)),
    keySuffix,
  );
}
