import type { Page } from '@playwright/test';
import { updateChannel } from '../../../functions/src/chats/updateChannel';
import { adminFirestore, disableTriggers, enableTriggers } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { deleteMessage, readChannel } from '../../support/chats';
import { waitForCacheEntry } from '../../support/waitForCacheEntry';
import { getChatRow } from '../chats/chatHelpers';
import {
  createDirectChat,
  getMessage,
  readLastReadMessageId,
  scrollToMessage,
  sendMessage,
  writeHistory,
  writeReadCursor,
} from './conversationHelpers';

const READ_COUNT = 10;
/** Longer than the delay after which the visible messages are reported as seen. */
const SEEN_TIMEOUT_MS = 1000;

test.beforeAll(disableTriggers);
test.afterAll(enableTriggers);

async function createBacklog(unreadCount: number) {
  const chat = await createDirectChat();
  const getNote = await writeHistory(chat.channelId, chat.ada.id, READ_COUNT + unreadCount);
  await writeReadCursor(chat.mei.id, getNote(READ_COUNT));
  await updateChannel(adminFirestore, chat.channelId, Date.now());
  return { ...chat, getNote };
}

async function prefetchChat(page: Page, channelId: string) {
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await waitForCacheEntry(page, `${channelId}/messages`);
}

async function expectUnreadAfterLeaving(page: Page) {
  await page.clock.runFor(SEEN_TIMEOUT_MS);
  await getButton(page, 'Back').click();
  await page.clock.runFor(SEEN_TIMEOUT_MS);
  await expect(getChatRow(page, 'Ada Sample')).toContainText('99+');
}

const installClock = ({ clock }: Page) => clock.install();

test('a backlog stays unread after opening it offline', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, channelId } = await createBacklog(300);
  const page = await openApp(mei, { preparePage: installClock });
  await prefetchChat(page, channelId);
  await expect(getChatRow(page, 'Ada Sample')).toContainText('99+');

  await page.context().setOffline(true);
  await getChatRow(page, 'Ada Sample').click();
  await scrollToMessage(page, 'Note 310.', 600);

  await expectUnreadAfterLeaving(page);
});

test('a backlog stays unread after a link and a reply, until the jump to its end', async ({
  openApp,
}) => {
  const { mei, channelId, path, getNote } = await createBacklog(300);
  const page = await openApp(mei, {
    path: `${path}/${getNote(309).id}`,
    preparePage: installClock,
  });
  await expect(getMessage(page, 'Note 310.')).toBeInViewport();
  await expectUnreadAfterLeaving(page);

  await getChatRow(page, 'Ada Sample').click();
  await expect(getMessage(page, 'Note 11.')).toBeInViewport();
  await sendMessage(page, 'About your first note');
  await expect(getMessage(page, 'Note 310.')).toBeInViewport();
  await expect(getMessage(page, 'About your first note')).toBeInViewport();
  await expectUnreadAfterLeaving(page);

  await getChatRow(page, 'Ada Sample').click();
  await getButton(page, /^Go to the newest message/).click();
  await expect(getMessage(page, 'About your first note')).toBeInViewport();
  const { docs } = await adminFirestore
    .collection(`channels/${channelId}/messages`)
    .where('senderId', '==', mei.id)
    .get();
  // The cursor is not saved again for the member's own message.
  await expect
    .poll(() => readLastReadMessageId(mei.id, channelId))
    .toMatch(new RegExp(`${getNote(310).id}|${docs[0].id}`));
});

test('scrolling from a linked message up to the first unread one marks the range read', async ({
  openApp,
}) => {
  const { mei, channelId, path, getNote } = await createBacklog(35);
  const page = await openApp(mei, { path: `${path}/${getNote(45).id}`, preparePage: installClock });
  await expect(getMessage(page, 'Note 45.')).toBeInViewport();
  await page.clock.runFor(SEEN_TIMEOUT_MS);

  await scrollToMessage(page, 'Note 10.', -300);

  await expect.poll(() => readLastReadMessageId(mei.id, channelId)).toBe(getNote(45).id);
});

test('a cached backlog shows its newest page while Firestore is unreachable', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, channelId, path } = await createBacklog(100);
  const page = await openApp(mei);
  await prefetchChat(page, channelId);

  await page.route(/google\.firestore/, (route) => route.abort('internetdisconnected'));
  await page.goto(path);

  await expect(page.getByRole('region', { name: 'Messages' })).toBeVisible();
  await scrollToMessage(page, 'Note 110.', 600);
});

test('a prefetched unread message that is deleted while the app is closed is never rendered', async ({
  openApp,
}) => {
  const { mei, channelId, path, getNote } = await createBacklog(3);
  const page = await openApp(mei);
  await prefetchChat(page, channelId);
  await page.goto('about:blank');
  await deleteMessage(getNote(12));
  await updateChannel(adminFirestore, channelId, Date.now());
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent?.includes('Note 12.')) performance.mark('deletedTextRendered');
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });

  await page.goto(path);

  await expect(getMessage(page, 'Message deleted')).toBeVisible();
  expect(
    await page.evaluate(() => performance.getEntriesByName('deletedTextRendered').length),
  ).toBe(0);
});

test('opening a chat repairs the channel whose trigger events were lost', async ({ openApp }) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const getNote = await writeHistory(channelId, ada.id, 2);
  const readPreview = async () => (await readChannel(channelId))?.lastMessage?.text;

  const page = await openApp(mei, { path });
  await expect.poll(readPreview).toBe('Note 2.');

  await deleteMessage(getNote(2));
  await page.goto(path);
  await expect.poll(readPreview).toBe('Note 1.');
  await getButton(page, 'Back').click();
  await expect(getChatRow(page, 'Ada Sample')).toContainText('Note 1.');
});
