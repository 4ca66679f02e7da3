import { writeMessages } from '../../../dev/seed/writeMessages';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildMessage } from '../../builders/message';
import { buildPost } from '../../builders/post';
import { createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import { chooseMemberAction, createNamedMembers, getDialog, getRow, getTab } from './groupSteps';

test('acceptance 06: a hidden group is absent from Discover, profiles and links for a non-member', async ({
  openApp,
}) => {
  const [hiddenGroupAdmin] = await createNamedMembers('Ida');
  const nonMember = await createTestMember({ isOrganizationAdmin: true });
  const prefix = createUniqueName('Walkers');
  await createTestGroup({ admins: [hiddenGroupAdmin], name: `${prefix} open` });
  await createTestGroup({
    admins: [hiddenGroupAdmin],
    name: `${prefix} selective`,
    visibility: 'request',
  });
  const sharedGroup = await createTestGroup({ admins: [hiddenGroupAdmin], members: [nonMember] });
  const hidden = await createTestGroup({
    admins: [hiddenGroupAdmin],
    name: `${prefix} secret`,
    visibility: 'hidden',
  });

  const page = await openApp(nonMember, { path: '/groups' });
  await getTab(page, 'Discover').click();
  await page.getByRole('searchbox', { name: 'Search groups' }).fill(prefix);
  await expect(getRow(page, `${prefix} open`)).toContainText('Public · 1 member');
  await expect(getRow(page, `${prefix} selective`)).toContainText('By request · 1 member');
  await expect(getRow(page, prefix)).toHaveCount(2);
  await page.getByRole('searchbox', { name: 'Search groups' }).fill(hidden.name);
  await expect(page.getByText('No groups found')).toBeVisible();

  await page.goto(`/members/${hiddenGroupAdmin.id}`);
  await expect(getRow(page, sharedGroup.name)).toBeVisible();
  await expect(page.getByText(hidden.name)).toHaveCount(0);

  const pageTexts = [];
  for (const groupId of [hidden.id, crypto.randomUUID()]) {
    await page.goto(`/groups/${groupId}`);
    await expect(page.getByText('This group isn’t available')).toBeVisible();
    pageTexts.push(await page.locator('body').ariaSnapshot());
  }
  expect(pageTexts[0]).toBe(pageTexts[1]);
});

test('a member joins a public group, finds its history read, and leaves', async ({ openApp }) => {
  const [admin, member] = await createNamedMembers('Mei', 'Ben');
  const group = await createTestGroup({ admins: [admin] });
  await storeFeedContent([
    buildPost({ groupId: group.id, authorId: admin.id, text: 'Route is up' }),
  ]);
  await writeMessages([
    buildMessage({ channelId: group.id, senderId: admin.id, text: 'Earlier message' }),
  ]);

  const page = await openApp(member, { path: `/groups/${group.id}` });
  await expect(page.getByText('Route is up')).toBeVisible();
  await expect(getButton(page, /^Group chat/)).toBeHidden();
  await getButton(page, 'Join group').dblclick();
  await getTab(page, 'Members').click();
  await expect(getRow(page, member.displayName)).toContainText('You · since');
  await expect(getRow(page, admin.displayName)).toContainText('Group admin');

  await getTab(page, 'Chats').click();
  await expect(getRow(page, group.name)).toContainText('Earlier message');
  await expect(getTab(page, 'Chats')).toHaveAccessibleName('Chats');
  await getTab(page, 'Groups').click();
  await getButton(page, /^Group chat/).click();
  await expect(page.getByRole('article').filter({ hasText: 'Earlier message' })).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Leave group').click();
  await getButton(getDialog(page, `Leave ${group.name}?`), 'Leave').click();
  await expect(getButton(page, 'Join group')).toBeVisible();
  await expect(getRow(page, member.displayName)).toBeHidden();
});

test('a request is sent, withdrawn and approved; removal and refusal apply live', async ({
  openApp,
}) => {
  const [admin, member] = await createNamedMembers('Mei', 'Ben');
  const group = await createTestGroup({
    admins: [admin],
    visibility: 'request',
    description: 'One book a month',
  });
  await storeFeedContent([
    buildPost({ groupId: group.id, authorId: admin.id, text: 'Members-only news' }),
  ]);
  const path = `/groups/${group.id}`;
  const [adminPage, page] = await Promise.all([
    openApp(admin, { path }),
    openApp(member, { path }),
  ]);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  async function sendRequest() {
    await getButton(page, 'Ask to join').click();
    await page.getByRole('textbox', { name: 'Note (optional)' }).fill('I read a lot');
    await getButton(page, 'Send request').click();
    await expect(page.getByText('Your request is pending')).toBeVisible();
  }

  await expect(page.getByText('One book a month')).toBeVisible();
  await expect(getTab(page, 'Posts')).toBeHidden();
  await sendRequest();
  await expect(page.getByText(`You asked to join ${group.name}`)).toBeVisible();
  await expect(getTab(adminPage, 'Groups')).toHaveAccessibleName('Groups, 1 request');
  await getButton(page, 'Withdraw request').click();
  await getButton(page, 'Withdraw').click();
  await expect(getTab(adminPage, 'Groups')).toHaveAccessibleName('Groups');

  await sendRequest();
  await getRow(adminPage, '1 person asks to join').click();
  await expect(getTab(adminPage, 'Requests')).toContainText('1');
  await expect(adminPage.getByText('I read a lot')).toBeVisible();
  await getButton(adminPage, `Approve ${member.displayName}`).click();
  await expect(adminPage.getByText('No requests waiting')).toBeVisible();
  await expect(page.getByRole('article')).toContainText('Members-only news');
  await expect.poll(readStorage).toContain('Members-only news');

  await getTab(adminPage, 'Members').click();
  await chooseMemberAction(adminPage, member, 'Remove from group');
  await getButton(adminPage, 'Remove').click();
  await expect(page.getByText('Members-only news')).toHaveCount(0);
  await expect(getButton(page, /^Group chat/)).toBeHidden();
  await expect.poll(readStorage).not.toContain('Members-only news');

  await sendRequest();
  await getTab(adminPage, 'Requests').click();
  await getButton(adminPage, `Decline ${member.displayName}`).click();
  await getButton(adminPage, 'Decline').click();
  await expect(page.getByText('Your request was declined. You can ask again from')).toBeVisible();
  await expect(getButton(page, 'Ask to join')).toBeHidden();
  await getButton(page, 'Back').click();
  await getTab(page, 'Discover').click();
  await page.getByRole('searchbox', { name: 'Search groups' }).fill(group.name);
  await expect(getRow(page, group.name)).toContainText('Declined');
});
