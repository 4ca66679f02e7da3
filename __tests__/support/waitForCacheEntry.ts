import type { Page } from '@playwright/test';

/** Waits until the offline cache of `page` has an entry whose key ends with `keySuffix`, with `text`. */
export async function waitForCacheEntry(page: Page, keySuffix: string, text = '') {
  await page.waitForFunction(
    (expected) =>
      Object.entries<string>(localStorage).some(
        ([key, value]) => key.endsWith(expected.keySuffix) && value.includes(expected.text),
      ),
    { keySuffix, text },
  );
}
