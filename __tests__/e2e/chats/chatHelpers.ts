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

export async function swipeRow(row: Locator) {
  await row.hover();
  const box = await row.boundingBox();
  invariant(box, 'row must be visible');
  const { mouse } = row.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width - 80, y);
  await mouse.down();
  await mouse.move(box.x + 20, y, { steps: 6 });
  await mouse.up();
}

/** Waits until the page's device token belongs to `member`, and returns a reader of its pushes. */
export async function waitForRegistration(page: Page, member: { id: string }) {
  const token = await waitUntil(() => page.evaluate((key) => localStorage.getItem(key), TOKEN_KEY));
  await waitUntil(async () => (await readTokenOwnerId(token)) === member.id);
  return async () => (await readPushes(token)).map(({ body }) => body);
}
