import { expect, type Locator } from '@playwright/test';

/** Checks `rows` from top to bottom. FlashList recycles them, so their DOM order is arbitrary. */
export async function expectRowTexts(rows: Locator, expectedTexts: string[]) {
  const readTexts = () =>
    rows.evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
  await expect.poll(readTexts).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
}
