import type { Page } from '@playwright/test';
import { expect, getButton, test } from '../../support/browser';
import { getArticle } from '../feed/feedHelpers';
import { getComposer, getMessage, getStatus } from '../messages/conversationHelpers';
import { createMemberWithContent, expectContent, restartApp } from './faultHelpers';

/** Makes every write fail, and returns a handle whose call restores writing. */
function rejectStorageWrites(page: Page) {
  return page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    return () => void (Storage.prototype.setItem = setItem);
  });
}

test('corrupt cache entries are replaced from the server, and the draft is kept', async ({
  openApp,
}) => {
  const content = await createMemberWithContent();
  const page = await openApp(content.member);
  await expectContent(page, content);
  await getComposer(page).fill('Yes, thanks');

  for (const corruptJson of ['[{"id":"', '{"id":[1]}']) {
    await page.addInitScript((json) => {
      const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('cache/'));
      for (const key of cacheKeys) localStorage.setItem(key, json);
    }, corruptJson);
    const warning = page.waitForEvent('console', (message) =>
      /Skipped unreadable storage entry cache\/.*posts/.test(message.text()),
    );
    await restartApp(page);
    await warning;
    await expectContent(page, content);
    await expect(getComposer(page)).toHaveValue('Yes, thanks');
  }
});

test('a full device reports the error, still shows content, and keeps the text until it can be sent', async ({
  openApp,
}) => {
  const content = await createMemberWithContent();
  const page = await openApp(content.member);
  await expect(getArticle(page, content.post.text)).toBeVisible();
  const restoreHandle = await rejectStorageWrites(page);
  await expectContent(page, content);

  await getComposer(page).fill('Yes, thanks');
  await expect(page.getByText('Your phone is out of storage')).toBeInViewport();
  await getButton(page, 'Send').click();
  await expect(page.getByText('This device is out of space.')).toBeInViewport();
  await expect(getComposer(page)).toHaveValue('Yes, thanks');
  await expect(getMessage(page, 'Yes, thanks')).toHaveCount(0);

  await restoreHandle.evaluate((restoreWrites) => restoreWrites());
  await getButton(page, 'Send').click();
  await expect(getStatus(page, 'Yes, thanks', 'Sent')).toBeVisible();
});
