import { collections, getDirectChannelId, HOUR_MS } from '@clubroom/domain';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import {
  chooseMessageAction,
  createDirectChat,
  getComposer,
  getMessage,
  getStatus,
  sendMessage,
  writeHistory,
} from './conversationHelpers';

test('a group chat names senders, collapses a blocked one, lets admins remove, and closes', async ({
  openApp,
}) => {
  const { mei, ada } = await createDirectChat();
  const noor = await createTestMember({ displayName: 'Noor Example', isOrganizationAdmin: true });
  const { id: channelId } = await createTestGroup({
    admins: [mei, noor],
    members: [ada],
    name: 'Book Circle',
    createdAt: Date.now(),
  });
  await adminFirestore
    .doc(collections.blocks.getDocumentPath(mei.id, ada.id))
    .set({ memberId: mei.id, blockedMemberId: ada.id, createdAt: new Date() });
  await writeMessages([
    buildMessage({
      channelId,
      senderId: noor.id,
      text: 'Chapter nine, anyone?',
      createdAt: Date.now() - 2 * HOUR_MS,
    }),
    buildMessage({
      channelId,
      senderId: ada.id,
      text: 'The butler did it',
      createdAt: Date.now() - HOUR_MS,
    }),
  ]);
  const page = await openApp(mei, { path: `/chats/${channelId}` });

  await expect(getMessage(page, 'Chapter nine')).toContainText(/Noor Example.*Admin/);
  await expect(page.getByText('3 members')).toBeVisible();
  await expect(page.getByText(/unread message/)).toHaveCount(0);
  await expect(getMessage(page, 'The butler did it')).toHaveCount(0);
  await page.getByRole('button', { name: 'Message from a member you blocked Show' }).click();
  await chooseMessageAction(page, 'The butler did it', 'Remove', 'Remove');
  await expect(getMessage(page, 'Message removed by an admin or moderator')).toBeVisible();

  await chooseMessageAction(page, 'Chapter nine', 'Report');
  await expect(page.getByRole('heading', { name: /^Report/ })).toBeVisible();
  await getButton(page, 'Back').click();

  await sendMessage(page, 'No spoilers');
  await expect(getStatus(page, 'No spoilers', 'Sent')).toBeVisible();
  await adminFirestore.doc(`accounts/${mei.id}`).update({ groupIds: [], adminGroupIds: [] });
  await expect(page.getByText('This chat is only for members of its group.')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect(getComposer(page)).toHaveCount(0);
});

test('a chat with a blocked or inactive member stays readable and shows why it is closed', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const tom = await createTestMember({ displayName: 'Tom Tester', status: 'suspended' });
  const inactiveChannelId = getDirectChannelId(mei.id, tom.id);
  await Promise.all([
    writeHistory(channelId, ada.id, 1),
    writeHistory(inactiveChannelId, tom.id, 1),
  ]);
  const page = await openApp(mei, { path });

  await expect(page.getByRole('heading', { name: 'Ada Sample' })).toBeVisible();
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Block Ada Sample?')).toBeVisible();
  await getButton(page, 'Block').click();
  await expect(page.getByText('You blocked Ada Sample. They can’t message you.')).toBeVisible();
  await expect(getMessage(page, 'Note 1.')).toBeInViewport();
  // The toast slides in across the button.
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Unblock').click();
  await expect(getComposer(page)).toBeVisible();

  await page.goto(`/chats/${inactiveChannelId}`);
  await expect(page.getByText('Tom Tester isn’t an active member right now')).toBeVisible();
  await expect(getMessage(page, 'Note 1.')).toBeInViewport();
  await expect(getComposer(page)).toHaveCount(0);
});
