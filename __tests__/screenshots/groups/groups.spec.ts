import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { openAdministration, openRosterEntry } from '../../e2e/admin/adminSteps';
import {
  chooseMemberAction,
  createWidenedGroup,
  filterMembers,
  getDetailsRow,
  getRow,
  getTab,
  openMemberSettings,
  pickMember,
} from '../../e2e/groups/groupSteps';
import { createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { storeMessage } from '../../support/chats';

const { groupAdmin, member, organizationAdmin } = TEST_LOGINS;

test('Groups and the group page', async ({ openApp }) => {
  const page = await openApp(groupAdmin, { path: '/groups' });
  await expect(page.getByText('3 requests')).toBeVisible();
  await expect(page.getByText('You might like')).toBeVisible();
  await captureScreen(page, 'my-groups');

  await getRow(page, 'Book Circle').click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'group-posts');
  await page
    .getByRole('article')
    .first()
    .evaluate((post) => post.scrollIntoView());
  await captureScreen(page, 'group-collapsed');
  await getTab(page, 'Members').click();
  await expect(page.getByText('Group admin')).toBeVisible();
  await captureScreen(page, 'group-members');
  await getTab(page, 'About').click();
  await captureScreen(page, 'group-about');
  await getButton(page, 'Back').click();

  await getTab(page, 'Discover').click();
  await expect(getRow(page, 'Chamber Choir')).toBeVisible();
  await captureScreen(page, 'discover');
  await getRow(page, 'Chamber Choir').click();
  await expect(getButton(page, 'Ask to join')).toBeVisible();
  await captureScreen(page, 'group-by-request');
  await getButton(page, 'Ask to join').click();
  await captureScreen(page, 'join-request');
});

test('Group settings', async ({ openApp }) => {
  const page = await openApp(groupAdmin, { path: `/groups/${SAMPLE_GROUPS.bookCircle.id}` });
  await openMemberSettings(page);
  await expect(getRow(page, member.displayName)).toBeVisible();
  await captureScreen(page, 'settings-members');
  await getButton(page, `Options for ${member.displayName}`).click();
  await captureScreen(page, 'settings-member-menu');
  await page.keyboard.press('Escape');

  await chooseMemberAction(page, groupAdmin, 'Step down as admin');
  await captureScreen(page, 'last-admin');
  await getButton(page, 'Choose a new admin').click();
  await captureScreen(page, 'successor');
  await getButton(page, 'Back').click();

  await getTab(page, 'Requests').click();
  await expect(getButton(page, 'Approve all')).toBeVisible();
  await captureScreen(page, 'settings-requests');
  await getTab(page, 'Activity').click();
  await expect(page.getByText('asked to join')).toHaveCount(3);
  await captureScreen(page, 'settings-activity');

  await getTab(page, 'Overview').click();
  await getDetailsRow(page).click();
  await page.getByRole('radio', { name: /^Public/ }).click();
  await captureScreen(page, 'settings-details');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'settings-widening');
});

test('Creating a group, adding members and bans', async ({ openApp }) => {
  const page = await openApp(organizationAdmin, { path: '/groups' });
  await getButton(page, 'New group').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Photo Walks');
  await expect(page.getByText('There is already a group')).toBeVisible();
  await captureScreen(page, 'create-group');
  await getRow(page, 'Choose admins').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'choose-admins');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getRow(page, 'Marketplace').click();
  await openMemberSettings(page);
  await filterMembers(page, 'Status', 'Banned');
  await expect(page.getByText('Banned on')).toBeVisible();
  await captureScreen(page, 'bans');
  await filterMembers(page, 'Status', 'Everyone');

  await getRow(page, 'Add members').click();
  await pickMember(page, { displayName: 'Tom Tester' });
  await getButton(page, 'Clear search').click();
  await captureScreen(page, 'add-members');
  await page.getByRole('searchbox', { name: 'Search members' }).fill('Sample');
  await captureScreen(page, 'add-members-search');
});

test('Deleting a group with a long name', async ({ openApp }) => {
  const admin = await createTestMember({ displayName: 'Ivy Sample' });
  const name =
    'Working group for the centenary exhibition, anniversary book and commemorative summer garden party';
  const group = await createTestGroup({ admins: [admin], name, visibility: 'hidden' });
  const page = await openApp(admin, { path: `/groups/${group.id}` });
  await getButton(page, 'Group settings').click();
  await getDetailsRow(page).click();
  await getRow(page, 'Delete group').click();
  await captureScreen(page, 'delete-group');
});

test('A chat whose history is cut off', async ({ openApp }) => {
  const { admin, newMember, group, earlierMessage } = await createWidenedGroup('Summer Festival');
  const page = await openApp(newMember, { path: `/groups/${group.id}` });
  await getButton(page, 'Join group').click();
  await getButton(page, /^Group chat/).click();
  await expect(page.getByText('Earlier messages aren’t shown')).toBeVisible();
  await expect(page.getByText(`You joined ${group.name}`)).not.toBeInViewport();
  await captureScreen(page, 'cut-off-chat-empty');

  const text = 'That is settled, then. Welcome, everyone!';
  await storeMessage({
    channelId: group.id,
    senderId: admin.id,
    text,
    replyToId: earlierMessage.id,
  });
  await expect(page.getByText('From before you joined')).toBeVisible();
  await captureScreen(page, 'cut-off-chat');
});

test('Suspending the only admin of a group', async ({ openApp }) => {
  const page = await openApp(organizationAdmin);
  await openAdministration(page, 'Member list');
  await openRosterEntry(page, groupAdmin.displayName, groupAdmin.displayName);
  await getRow(page, 'Suspend').click();
  await expect(page.getByText('This group needs a new admin')).toBeVisible();
  await captureScreen(page, 'suspension');
  await getButton(page, 'Change the new admin of Book Circle').click();
  await captureScreen(page, 'suspension-successor');
});
