import { MINUTE_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { expect, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { createDirectChat, getMessage, writeReadCursor } from './conversationHelpers';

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

test('an unread chat that was listed opens offline', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, channelId } = await createUnreadChat(['The key is under the mat.', 'See you.']);
  const page = await openApp(mei);
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await page.waitForFunction(
    (suffix) => Object.keys(localStorage).some((key) => key.endsWith(suffix)),
    `${channelId}/messages`,
  );

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Ada Sample/ }).click();
  await expect(getMessage(page, 'The key is under the mat.')).toBeInViewport();
});
