import { collections, DAY_MS, HOUR_MS } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { adminFirestore, createTestGroup, createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { deleteMessage, readChatPref, storeMessage } from '../../support/chats';
import { getChatRow } from '../chats/chatHelpers';
import { createMemberWithContent, openChat, openTab, restartApp } from '../faults/faultHelpers';
import { chooseMenuAction, createGroupWithPost, getArticle } from '../feed/feedHelpers';
import {
  chooseMessageAction,
  getStatus,
  openMessageMenu,
  sendMessage,
} from '../messages/conversationHelpers';

/** The device keeps reporting that it is online. */
function dropWriteRequests(page: Page) {
  return page.route(`${endpoints.firestoreUrl}/*/Write/**`, (route) =>
    route.abort('internetdisconnected'),
  );
}

async function restartWithConnection(page: Page) {
  await page.goto('about:blank');
  await page.unrouteAll();
  await restartApp(page);
}

async function readDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}

test('an edit, a comment, a mute and a block on a half-open connection are delivered after a restart', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { member, post, chat } = await createMemberWithContent();
  await storeFeedContent([{ ...post, authorId: member.id }]);
  const page = await openApp(member, { preparePage: dropWriteRequests });

  await chooseMenuAction(page, 'Meet at nine', 'Edit');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Meet at ten');
  await getButton(page, 'Save').click();
  await expect(getArticle(page, 'Meet at ten')).toContainText('Pending');
  await page.getByText('Meet at ten').click();
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Count me in');
  await getButton(page, 'Send').click();
  await expect(getArticle(page, 'Count me in')).toContainText('Pending');
  await getButton(page, 'Back').click();
  await openChat(page);
  for (const name of ['More options', 'Mute', 'Forever']) await getButton(page, name).click();
  for (const name of ['More options', 'Block']) await getButton(page, name).click();
  await getButton(page.getByRole('dialog', { name: 'Block Ada Sample?' }), 'Block').click();
  await expect(page.getByText('You blocked Ada Sample. They can’t message you.')).toBeVisible();

  await restartWithConnection(page);
  await expect(getButton(getArticle(page, 'Meet at ten'), '1 comment')).toBeVisible();
  await expect(getArticle(page, 'Meet at ten')).not.toContainText('Pending');
  await expect
    .poll(() => readDocument(collections.blocks.getDocumentPath(member.id, chat.sender.id)))
    .toBeDefined();
  await expect
    .poll(() => readChatPref(member.id, chat.channelId))
    .toMatchObject({ mutedUntil: expect.any(Number) });
});

test('an edit that was open at a restart does not make a closed link public again', async ({
  openApp,
}) => {
  const { author, post } = await createGroupWithPost();
  await storeFeedContent([{ ...post, isPublicPreviewEnabled: true }]);
  const readPost = () => readDocument(collections.posts.getDocumentPath(post.id));
  const page = await openApp(author);
  const input = page.getByRole('textbox', { name: 'Your post' });
  await chooseMenuAction(page, 'Meet at nine', 'Edit');
  await input.fill('Meet at ten');

  await restartApp(page);
  await chooseMenuAction(page, 'Meet at nine', 'Make the link members only');
  await expect.poll(readPost).toMatchObject({ isPublicPreviewEnabled: false, editedAt: null });
  await chooseMenuAction(page, 'Meet at nine', 'Edit');
  await expect(input).toHaveValue('Meet at ten');
  await getButton(page, 'Save').click();
  await expect.poll(readPost).toMatchObject({ text: 'Meet at ten', isPublicPreviewEnabled: false });
});

test('a mute of 8 hours lasts 8 hours on a device whose clock is a day behind', async ({
  openApp,
}) => {
  const { member, chat } = await createMemberWithContent();
  const page = await openApp(member, {
    preparePage: (blankPage) => blankPage.clock.setSystemTime(Date.now() - DAY_MS),
  });
  await openChat(page);
  for (const name of ['More options', 'Mute', '8 hours']) await getButton(page, name).click();

  await expect
    .poll(async () => {
      const mutedUntil = (await readChatPref(member.id, chat.channelId))?.mutedUntil ?? 0;
      return Math.round((mutedUntil - Date.now()) / HOUR_MS);
    })
    .toBe(8);
});

test('the menu and the editor of a message close when it is deleted', async ({ openApp }) => {
  const member = await createTestMember();
  const { id: channelId } = await createTestGroup({ admins: [member] });
  const firstMessage = await storeMessage({ channelId, senderId: member.id, text: 'First' });
  const secondMessage = await storeMessage({ channelId, senderId: member.id, text: 'Second' });
  const page = await openApp(member, { path: `/chats/${channelId}` });

  await openMessageMenu(page, 'First');
  await deleteMessage(firstMessage);
  await expect(page.getByRole('dialog')).toBeHidden();

  await chooseMessageAction(page, 'Second', 'Edit');
  await expect(page.getByText('Edit message')).toBeVisible();
  await deleteMessage(secondMessage);
  await expect(page.getByText('Edit message')).toBeHidden();
});

test('a queued message for a group that the member has lost can be copied and discarded', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const member = await createTestMember();
  const { id: channelId } = await createTestGroup({ admins: [member] });
  const page = await openApp(member, {
    path: `/chats/${channelId}`,
    preparePage: dropWriteRequests,
  });
  await sendMessage(page, 'Who has the key?');
  await expect(getStatus(page, 'Who has the key?', 'Pending')).toBeVisible();
  await adminFirestore
    .doc(collections.accounts.getDocumentPath(member.id))
    .update({ groupIds: [], adminGroupIds: [] });

  await restartWithConnection(page);
  await openTab(page, 'Chats');
  await expect(getChatRow(page, 'Who has the key?')).toBeVisible();
  await getButton(page, 'Review').click();
  await getButton(getArticle(page, 'Who has the key?'), 'Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Who has the key?');
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('Nothing left to review')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getChatRow(page, 'Who has the key?')).toBeHidden();
});
