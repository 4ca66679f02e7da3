import { DAY_MS, getDirectChannelId, MINUTE_MS, type Message } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { createTestMember } from '../../support/admin';
import { expect, getButton } from '../../support/browser';
import { readChatPref, writeChatPrefs } from '../../support/chats';

export async function createDirectChat() {
  const [mei, ada] = await Promise.all([
    createTestMember({ displayName: 'Mei Sample' }),
    createTestMember({ displayName: 'Ada Sample' }),
  ]);
  const channelId = getDirectChannelId(mei.id, ada.id);
  return { mei, ada, channelId, path: `/chats/${channelId}` };
}

/**
 * Stores "Note 1." to "Note `count`.", one a minute, and returns a getter by `noteNumber`. They start
 * yesterday morning, so that no day separator lies between them at any time of day.
 */
export async function writeHistory(
  channelId: string,
  senderId: string,
  count: number,
  getSuffix: (noteNumber: number) => string = () => '',
) {
  const startMs = new Date(Date.now() - DAY_MS).setUTCHours(8, 0, 0, 0);
  const messages = range(1, count + 1).map((noteNumber) =>
    buildMessage({
      channelId,
      senderId,
      text: `Note ${noteNumber}.${getSuffix(noteNumber)}`,
      createdAt: startMs + noteNumber * MINUTE_MS,
    }),
  );
  await writeMessages(messages);
  return (noteNumber: number) => messages[noteNumber - 1] as Message;
}

export function writeReadCursor(memberId: string, { id, channelId, createdAt }: Message) {
  return writeChatPrefs([{ memberId, channelId, lastReadCursor: { createdAt, messageId: id } }]);
}

export async function readLastReadMessageId(memberId: string, channelId: string) {
  return (await readChatPref(memberId, channelId))?.lastReadCursor?.messageId;
}

export function getMessage(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export function getStatus(
  page: Page,
  text: string,
  status: 'Pending' | 'Sent' | 'Seen' | 'Not sent',
) {
  return getMessage(page, text).getByRole('group', { name: new RegExp(`, ${status}$`) });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getComposer(page)).toHaveValue('');
}

export async function openMessageMenu(page: Page, text: string) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getMessage(page, text).getByRole('group').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

/** Long-presses the message, then presses each of `buttonNames`: the action and its confirmation. */
export async function chooseMessageAction(page: Page, text: string, ...buttonNames: string[]) {
  await openMessageMenu(page, text);
  for (const name of buttonNames)
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Scrolls by `deltaY` at a time until the message with `text` is on screen. */
export async function scrollToMessage(page: Page, text: string, deltaY: number) {
  await page.getByRole('region', { name: 'Messages' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(getMessage(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

export function setVisibilityState(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Starts a voice message and returns once it has lasted at least `seconds` (below 10). */
export async function startVoiceMessage(page: Page, seconds = 1) {
  await getButton(page, 'Record a voice message').click();
  await expect(page.getByRole('timer')).not.toHaveText(new RegExp(`^0:0[0-${seconds - 1}]$`));
}

export const getMentionSuggestions = (page: Page, name?: string) =>
  page.getByRole('group', { name: 'People to mention' }).getByRole('button', { name });
