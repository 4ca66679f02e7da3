import { collections, createMentionToken, DAY_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildInboxEntry } from '../../builders/inboxEntry';
import { buildComment, buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { deleteMessage, storeMessage } from '../../support/chats';
import { getDialog, getRow, getTab } from '../groups/groupSteps';

/** Exceeds two pages. */
const READ_ENTRY_COUNT = 65;

/** Only the oldest entry is a ban. */
async function storeReadEntries(memberId: string) {
  const batch = adminFirestore.batch();
  for (const ageDays of range(1, READ_ENTRY_COUNT + 1)) {
    const { id, ...entry } = buildInboxEntry({
      memberId,
      isRead: true,
      type: 'memberSanctioned',
      parameters: { sanctionType: ageDays === READ_ENTRY_COUNT ? 'ban' : 'warning' },
    });
    batch.set(adminFirestore.doc(collections.inboxEntries.getDocumentPath(id)), {
      ...entry,
      createdAt: new Date(Date.now() - ageDays * DAY_MS),
    });
  }
  await batch.commit();
}

test('a member reads notifications on one device, and the bell of another follows', async ({
  openApp,
}) => {
  const [sender, member] = await Promise.all([createTestMember(), createTestMember()]);
  const group = await createTestGroup({ admins: [sender], members: [member] });
  const sendMention = (text: string) =>
    storeMessage({
      channelId: group.id,
      senderId: sender.id,
      text: `${text} ${createMentionToken(member.id)}`,
      createdAt: Date.now(),
    });
  const [deletedMessage] = await Promise.all(['Oops', 'Gloves', 'Torch'].map(sendMention));
  const post = buildPost({ authorId: member.id, groupId: group.id });
  await storeFeedContent([
    post,
    buildComment({ postId: post.id, authorId: sender.id, text: 'Soup' }),
  ]);
  await storeReadEntries(member.id);
  const [page, otherPage] = await Promise.all([openApp(member), openApp(member)]);
  const entries = getButton(page, new RegExp(`mentioned you in ${group.name}`));

  await test.step('an entry quotes its content until that is deleted', async () => {
    await getButton(page, 'Notifications, 4 new').click();
    await expect(entries.filter({ hasText: `Oops @${member.displayName}` })).toBeVisible();
    await expect(getButton(page, /commented on your post “Soup”/)).toBeVisible();
    await deleteMessage(deletedMessage!);
    await expect(entries).toHaveCount(3);
    await expect(entries.filter({ hasText: 'Oops' })).toBeHidden();
  });

  await test.step('opening a chat marks its entries as read', async () => {
    await entries.filter({ hasText: 'Gloves' }).click();
    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
    await expect(getButton(otherPage, 'Notifications, 1 new')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Mark all as read').click();
    await expect(page.getByRole('heading', { name: 'New', exact: true })).toBeHidden();
    await expect(getButton(otherPage, 'Notifications')).toBeVisible();
  });

  await test.step('scrolling loads the older pages', async () => {
    await getButton(page, /commented on your post/).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(getButton(page, /You were banned/)).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });

  await test.step("the group's bell stores a level", async () => {
    await getTab(page, 'Groups').click();
    await getRow(page, group.name).click();
    await getButton(page, 'Group notifications').click();
    const sheet = getDialog(page, 'Group notifications');
    await expect(sheet.getByRole('radio', { name: /^Everything/ })).toBeChecked();
    await sheet.getByRole('radio', { name: /^Only mentions/ }).click();
    const settings = adminFirestore.doc(collections.memberSettings.getDocumentPath(member.id));
    await expect
      .poll(async () => (await settings.get()).get('groupNotificationLevels'))
      .toEqual({ [group.id]: 'mentions' });
  });
});
