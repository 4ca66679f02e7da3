import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { chooseInDialog, openAdministration } from '../../e2e/admin/adminSteps';
import {
  chooseMemberAction,
  getRow,
  getTab,
  openMemberSettings,
} from '../../e2e/groups/groupSteps';
import { createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

const { groupAdmin, member, organizationAdmin } = TEST_LOGINS;

test('Roles and titles', async ({ openApp }) => {
  const page = await openApp(groupAdmin, { path: `/groups/${SAMPLE_GROUPS.bookCircle.id}` });
  await openMemberSettings(page);
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: member.displayName }).click();
  await captureScreen(page, 'member-selection');
  await getButton(page, 'Change role').click();
  await captureScreen(page, 'member-selection-roles');
  await page.keyboard.press('Escape');

  await getTab(page, 'Overview').click();
  await getRow(page, 'Admins and moderators').click();
  await expect(getRow(page, 'Add a moderator')).toBeVisible();
  await captureScreen(page, 'leaders');
  await chooseMemberAction(page, groupAdmin, 'Change title');
  await expect(getButton(page, 'Save title')).toBeVisible();
  await captureScreen(page, 'role-title');
});

test('An archived group', async ({ openApp }) => {
  const admin = await createTestMember({ displayName: 'Ivy Sample' });
  const group = await createTestGroup({
    admins: [admin],
    name: 'Centenary Dinner',
    archivedAt: Date.now(),
  });
  const page = await openApp(admin, { path: `/groups/${group.id}` });
  await getButton(page, 'Group settings').click();
  await expect(getRow(page, 'Reopen group')).toBeVisible();
  await captureScreen(page, 'settings-archived');
});

test('The groups of the organization', async ({ openApp }) => {
  const page = await openApp(organizationAdmin);
  await openAdministration(page, 'and who runs');
  await expect(getRow(page, 'Chamber Choir')).toBeVisible();
  await captureScreen(page, 'organization-groups');
  await getRow(page, 'Chamber Choir').click();
  await chooseInDialog(page, 'Appoint an admin');
  await expect(page.getByRole('searchbox', { name: 'Search members' })).toBeVisible();
  await captureScreen(page, 'appoint-admin');
});
