import { createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { chooseInDialog, openAdministration } from '../admin/adminSteps';
import {
  chooseMemberAction,
  createNamedMembers,
  filterMembers,
  getDetailsRow,
  getRow,
  getTab,
  openMemberSettings,
  waitForGroupOverview,
} from './groupSteps';

test('an admin assigns roles in bulk, sets a title, archives the group and transfers the role', async ({
  openApp,
}) => {
  const [admin, successor, moderator, member] = await createNamedMembers(
    'Mei',
    'Ben',
    'Kofi',
    'Sam',
  );
  const group = await createTestGroup({ admins: [admin], members: [successor, moderator, member] });
  const path = `/groups/${group.id}`;
  const [page, moderatorPage] = await Promise.all([
    openApp(admin, { path }),
    openApp(moderator, { path }),
  ]);
  const selectMembers = async (...members: { displayName: string }[]) => {
    await getButton(page, 'Select').click();
    for (const { displayName: name } of members) await page.getByRole('checkbox', { name }).click();
  };

  await openMemberSettings(page);
  await selectMembers(successor, moderator);
  await getButton(page, 'Change role').click();
  await getRow(page, 'Make moderators').click();
  await expect(page.getByText('2 roles changed')).toBeVisible();
  await filterMembers(page, 'Role', 'Members');
  await expect(getRow(page, moderator.displayName)).toBeHidden();
  await selectMembers(member);
  await getButton(page, 'Remove').click();
  await chooseInDialog(page, 'Remove');
  await expect(page.getByText('Nobody matches')).toBeVisible();

  await getButton(moderatorPage, 'Group settings').click();
  await expect(getTab(moderatorPage, 'Requests')).toBeVisible();
  await expect(getDetailsRow(moderatorPage)).toBeHidden();

  await getTab(page, 'Overview').click();
  await waitForGroupOverview(page);
  await getRow(page, 'Archive group').click();
  await chooseInDialog(page, 'Archive');
  await expect(getRow(page, 'Reopen group')).toBeVisible();
  await expect(getDetailsRow(page)).toBeHidden();
  await getRow(page, 'Reopen group').click();

  await getRow(page, 'Admins and moderators').click();
  await chooseMemberAction(page, successor, 'Make admin');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await chooseMemberAction(page, admin, 'Add a title');
  await page.getByRole('textbox', { name: 'Title' }).fill('Chair');
  await getButton(page, 'Save title').click();
  await expect(getRow(page, admin.displayName)).toContainText('Chair');
  await getRow(page, 'Hand over').click();
  await expect(page.getByText('becomes admin in your place')).toBeVisible();
  await getRow(page, successor.displayName).click();
  await getButton(page, 'Hand over and step down').click();
  await expect(page.getByText(`Run by ${successor.displayName} (Chair)`)).toBeVisible();
  await expect(getButton(page, 'Group settings')).toBeHidden();
});

test('an organization admin appoints an admin of a group that they are not in', async ({
  openApp,
}) => {
  const [admin, member] = await createNamedMembers('Mei', 'Ben');
  const group = await createTestGroup({
    admins: [admin],
    members: [member],
    visibility: 'request',
  });
  const page = await openApp(await createTestMember({ isOrganizationAdmin: true }));
  await openAdministration(page, 'and who runs');
  await page.getByRole('searchbox', { name: 'Search groups' }).fill(group.name);
  await getRow(page, group.name).click();
  await chooseInDialog(page, 'Appoint an admin');
  await getRow(page, member.displayName).click();
  await chooseInDialog(page, 'Appoint');
  await expect(getRow(page, group.name)).toContainText(member.displayName);

  await getRow(page, group.name).click();
  await chooseInDialog(page, 'Open group');
  await expect(getRow(page, member.displayName)).toContainText('Group admin');

  const adminPage = await openApp(admin, { path: `/groups/${group.id}` });
  await expect(adminPage.getByText(`has appointed ${member.displayName}`)).toBeVisible();
});
