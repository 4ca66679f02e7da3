import { MINUTE_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildAttachment } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { createTestGroup } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { getComposer, getMentionSuggestions } from '../messages/conversationHelpers';
import { createNamedMembers, getRow, getTab } from './groupSteps';

/** More than one page of the Files tab. */
const POST_COUNT = 26;

test('an admin pins a post and mentions everyone, and a member finds both and an old file', async ({
  openApp,
}) => {
  const [admin, member] = await createNamedMembers('Mei', 'Ben');
  const group = await createTestGroup({ admins: [admin], members: [member], visibility: 'hidden' });
  await storeFeedContent(
    range(POST_COUNT).map((index) => {
      const fileName = index === POST_COUNT - 1 ? 'Règlement.pdf' : `Minutes ${index}.pdf`;
      return buildPost({
        groupId: group.id,
        authorId: admin.id,
        text: `Meeting ${index}\nSee the attachment`,
        attachments: [buildAttachment({ kind: 'file', mime: 'application/pdf', fileName })],
        createdAt: Date.now() - (index + 10) * MINUTE_MS,
      });
    }),
  );
  const [adminPage, page] = await Promise.all([
    openApp(admin, { path: `/groups/${group.id}` }),
    openApp(member, { path: '/groups' }),
  ]);

  const newestPost = adminPage.getByRole('article').filter({ hasText: 'Meeting 0' });
  await getButton(newestPost, 'Post options').click();
  await getButton(adminPage, 'Pin to the top of the group').click();

  const groupCard = getRow(page, group.name);
  await expect(groupCard).toContainText('New posts');
  await expect(groupCard).toContainText('Mei: Meeting 0');
  await groupCard.click();
  await expect(page.getByRole('group', { name: 'Pinned posts' })).toContainText(
    'Meeting 0Pinned by Mei',
  );

  await getTab(page, 'Files').click();
  await expect(getRow(page, 'Open Minutes 0.pdf')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search by name' }).fill('reglement');
  await expect(getRow(page, 'Open Règlement.pdf')).toBeVisible();
  await expect(getButton(page, 'Show the post')).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(groupCard).not.toContainText('New posts');

  await getButton(adminPage, 'Group settings').click();
  await expect(adminPage.getByRole('img', { name: 'Posts and messages' })).toHaveAccessibleName(
    new RegExp(`, 0, ${POST_COUNT}$`),
  );
  await getButton(adminPage, 'Back').click();
  await getButton(adminPage, /^Group chat/).click();
  await getComposer(adminPage).pressSequentially('@Ev');
  await getMentionSuggestions(adminPage, 'Everyone').click();
  await getButton(adminPage, 'Send').click();

  await getTab(page, 'Chats').click();
  await expect(page.getByRole('button', { name: 'You were mentioned' })).toContainText('@everyone');
});
