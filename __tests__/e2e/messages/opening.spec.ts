import { MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { waitForCacheEntry } from '../../support/waitForCacheEntry';
import { createDirectChat, getMessage, writeHistory, writeReadCursor } from './conversationHelpers';

/** Stores a chat with 30 short messages that Mei has read, followed by `unreadTexts`. */
async function createUnreadChat(unreadTexts: string[]) {
  const { mei, ada, channelId, path } = await createDirectChat();
  const readTexts = range(30).map((index) => `Note ${index}.`);
  const messages = [...readTexts, ...unreadTexts].map((text, index) =>
    buildMessage({
      channelId,
      senderId: ada.id,
      text,
      createdAt: Date.now() - MINUTE_MS + index * 100,
    }),
  );
  await writeMessages(messages);
  await waitForTriggers();
  await writeReadCursor(mei.id, messages[readTexts.length - 1]);
  return { mei, channelId, path };
}

test('a chat stays at its first unread message although later ones are taller', async ({
  openApp,
}) => {
  const { mei, path } = await createUnreadChat([
    'First.',
    'Second.',
    'Third.',
    'Agenda\n'.repeat(40),
  ]);
  const page = await openApp(mei, { path });

  await expect(page.getByRole('button', { name: /^Go to the newest message/ })).toBeVisible();
  await expect(page.getByText('4 unread messages')).toBeInViewport({ ratio: 1 });
  await expect(getMessage(page, 'First.')).toBeInViewport({ ratio: 1 });
});

test('a long press that starts while the chat opens shows the menu', async ({ openApp }) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  // The rows above the screen are taller than estimated, so measuring them scrolls the list.
  const getNote = await writeHistory(channelId, ada.id, 30, (noteNumber) =>
    noteNumber <= 10 ? '\nAgenda' : '',
  );
  await waitForTriggers();
  await writeReadCursor(mei.id, getNote(30));
  const page = await openApp(mei, { path, preparePage: ({ clock }) => clock.install() });
  await expect(getMessage(page, 'Note 30.')).toBeInViewport();
  await getButton(page, 'Back').click();
  const chatRow = getButton(page, /^Ada Sample/);
  await expect(chatRow).toBeVisible();

  await page.clock.pauseAt(Date.now() + 5 * SECOND_MS);
  await chatRow.click();
  await page.clock.runFor(300);
  await getMessage(page, 'Note 29.').hover();
  await page.mouse.down();
  await page.clock.runFor(200);
  // A screenshot forces a frame, in which the browser dispatches any pending scroll event.
  await page.screenshot();
  await page.clock.resume();

  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByText('Note 10.')).toBeAttached();
});

test('an unread chat that was listed opens offline', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, channelId } = await createUnreadChat(['The key is under the mat.', 'See you.']);
  const page = await openApp(mei);
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await waitForCacheEntry(page, `${channelId}/messages`);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Ada Sample/ }).click();
  await expect(getMessage(page, 'The key is under the mat.')).toBeInViewport();
});
