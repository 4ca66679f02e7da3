import type { Locator, Page } from '@playwright/test';
import { invariant } from 'es-toolkit';
import { TOKEN_KEY } from '../../../dev/push/storageKeys';
import { readTokenOwnerId } from '../../support/deviceTokens';
import { readPushes } from '../../support/devServer';
import { waitUntil } from '../../support/waitUntil';

/** Beside the list, the conversation's header is a second button with the same name. */
export function getChatRow(page: Page, title: string) {
  return page.getByRole('button', { name: title }).first();
}

/** Drags `row` to the left by `distance` pixels, or to the right if that is negative. */
export async function swipeRow(row: Locator, distance = 230) {
  // The target that closes an open row covers it, and fails Playwright's hit test.
  await row.hover({ force: distance < 0 });
  const box = await row.boundingBox();
  invariant(box, 'row must be visible');
  const { mouse } = row.page();
  const y = box.y + box.height / 2;
  const startX = box.x + box.width - 80;
  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX - distance, y, { steps: 6 });
  await mouse.up();
}

/** Waits until the page's device token belongs to `member`, and returns a reader of its pushes. */
export async function waitForRegistration(page: Page, member: { id: string }) {
  const token = await waitUntil(() => page.evaluate((key) => localStorage.getItem(key), TOKEN_KEY));
  await waitUntil(async () => (await readTokenOwnerId(token)) === member.id);
  return async () => (await readPushes(token)).map(({ body }) => body);
}

/** Selects each of `displayNames` in a multiple-choice member picker. */
export async function chooseMembers(page: Page, ...displayNames: string[]) {
  for (const name of displayNames) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).first().click();
  }
}
