import { SECOND_MS } from '@clubroom/domain';
import { createTestMember, startUsageMeter } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createDirectChat } from '../../support/chats';
import { waitForCacheEntry } from '../../support/waitForCacheEntry';
import { getMessage } from '../messages/conversationHelpers';
import { getChatRow } from './chatHelpers';

test('a press mounts the chat from the cache, only the release reads, and a swipe unmounts it', async ({
  openApp,
}) => {
  const member = await createTestMember();
  const { channelId, sendMessage } = await createDirectChat(member);
  // The list prefetches a chat with unread messages, so all are the member's own.
  await sendMessage('Cached', { senderId: member.id });
  const page = await openApp(member, {
    path: `/chats/${channelId}`,
    preparePage: ({ clock }) => clock.install(),
  });
  await waitForCacheEntry(page, `${channelId}/messages`);
  await page.goto('/chats');
  const readUsage = await startUsageMeter([member.id]);
  await sendMessage('Newer', { senderId: member.id });
  const row = getChatRow(page, 'Ada Sample');
  const mountedMessages = page.getByRole('article', { includeHidden: true });
  await expect(row).toContainText('Newer');

  async function pressRow(expectedTexts: RegExp[]) {
    await row.hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5 * SECOND_MS);
    await page.mouse.down();
    // Stays below the long-press delay.
    await page.clock.runFor(200);
    await expect(mountedMessages).toHaveCount(expectedTexts.length);
    for (const hasText of expectedTexts)
      await expect(mountedMessages.filter({ hasText, visible: false })).toHaveCount(1);
  }

  await pressRow([/Cached/]);
  expect((await readUsage(['messages', 'participantStates'])).rows).toEqual([]);
  const preloadedMessage = await mountedMessages.elementHandle();
  await page.mouse.up();
  await page.clock.resume();
  await expect(getMessage(page, 'Newer')).toBeInViewport();
  expect(await preloadedMessage?.isVisible()).toBe(true);
  await getButton(page, 'Back').click();
  await expect(mountedMessages).toHaveCount(0);

  await pressRow([/Cached/, /Newer/]);
  const box = await row.boundingBox();
  await page.mouse.move(box!.x + box!.width - 10, box!.y + box!.height / 2, { steps: 6 });
  await page.clock.runFor(SECOND_MS);
  await expect(mountedMessages).toHaveCount(0);
});
