import { range } from 'es-toolkit';
import { leaveGroup } from '../../../functions/src/groups/membershipCallables';
import { createTestGroup, createTestMember, functionsContext } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import {
  chooseMemberAction,
  createNamedMembers,
  filterMembers,
  getDetailsRow,
  getDialog,
  getRow,
  getTab,
  openMemberSettings,
  pickMember,
  waitForGroupOverview,
} from './groupSteps';

test('acceptance 05: the only admin cannot step down until they assign another', async ({
  openApp,
}) => {
  const [admin, member] = await createNamedMembers('Mei', 'Ben');
  const group = await createTestGroup({ admins: [admin], members: [member] });
  const page = await openApp(admin, { path: `/groups/${group.id}` });
  await openMemberSettings(page);

  await chooseMemberAction(page, admin, 'Step down as admin');
  await getButton(getDialog(page, 'Assign another admin first'), 'Cancel').click();
  await expect(getRow(page, admin.displayName)).toContainText('Group admin');

  await chooseMemberAction(page, admin, 'Step down as admin');
  await getButton(getDialog(page, 'Assign another admin first'), 'Choose a new admin').click();
  await expect(page.getByText('becomes admin in your place')).toBeVisible();
  await getRow(page, member.displayName).click();
  await getButton(page, 'Make admin and step down').click();

  await expect(getTab(page, 'About')).toBeVisible();
  await expect(getButton(page, 'Group settings')).toBeHidden();
  await getTab(page, 'Members').click();
  await expect(getRow(page, member.displayName)).toContainText('Group admin');
  await expect(getRow(page, admin.displayName)).not.toContainText('Group admin');
});

test('an admin who becomes the last one while confirming picks a successor and leaves', async ({
  openApp,
  expectedErrors,
}) => {
  const [admin, otherAdmin, member] = await createNamedMembers('Mei', 'Kofi', 'Ben');
  const { id: groupId, name } = await createTestGroup({
    admins: [admin, otherAdmin],
    members: [member],
    visibility: 'hidden',
  });
  const page = await openApp(admin, { path: `/groups/${groupId}` });
  await getButton(page, 'More options').click();
  await getButton(page, 'Leave group').click();
  await expect(getDialog(page, `Leave ${name}?`)).toBeVisible();
  await leaveGroup(functionsContext, {
    caller: otherAdmin,
    input: { groupId },
    ipAddress: '127.0.0.1',
  });

  expectedErrors.push(/status of 400/);
  await getButton(page, 'Leave').click();
  await getButton(getDialog(page, 'Assign another admin first'), 'Choose a new admin').click();
  await getRow(page, member.displayName).click();
  await getButton(page, 'Make admin and leave').click();
  await expect(page.getByText(`You left ${name}`)).toBeVisible();
  await expect(page.getByText('You aren’t in any groups yet')).toBeVisible();
});

test('two admins see each other’s edits, and a demoted admin’s settings close', async ({
  openApp,
  expectedErrors,
}) => {
  const [admin, otherAdmin] = await createNamedMembers('Mei', 'Kofi');
  const group = await createTestGroup({ admins: [admin, otherAdmin] });
  const path = `/groups/${group.id}`;
  const [page, otherPage] = await Promise.all([
    openApp(admin, { path }),
    openApp(otherAdmin, { path }),
  ]);
  for (const adminPage of [page, otherPage]) {
    await getButton(adminPage, 'Group settings').click();
    await waitForGroupOverview(adminPage);
    await getDetailsRow(adminPage).click();
  }

  const description = otherPage.getByRole('textbox', { name: 'Description' });
  await description.fill('Typed meanwhile');
  await page.getByRole('radio', { name: /^Hidden/ }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Hide group').click();
  await expect(otherPage.getByRole('radio', { name: /^Hidden/ })).toBeChecked();
  await getButton(otherPage, 'Save changes').click();
  await expect(otherPage.getByText('Changes saved')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Typed meanwhile');
  await expect(page.getByRole('radio', { name: /^Hidden/ })).toBeChecked();
  await expect(getButton(page, 'Save changes')).toBeHidden();

  await description.fill('Never saved');
  await getButton(page, 'Back').click();
  await getTab(page, 'Members').click();
  await chooseMemberAction(page, otherAdmin, 'Remove as admin');
  await expect(otherPage.getByText('You are no longer an admin of this group')).toBeVisible();
  await expect(getTab(otherPage, 'About')).toBeVisible();
  await expect(getButton(otherPage, 'Group settings')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getButton(otherPage, 'Group settings')).toBeVisible();

  await chooseMemberAction(page, otherAdmin, 'Remove from group');
  await getButton(page, 'Remove').click();
  await expect(page.getByText('was removed')).toBeVisible();
  await expect(otherPage.getByText('This group isn’t available')).toBeVisible();
  await expect
    .poll(() => otherPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(group.name);

  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await getButton(page, `Options for ${admin.displayName}`).click();
  await expect(getRow(page, 'Leave group You need a connection')).toBeDisabled();
});

test('an admin approves 210 requests, then finds, bans and unbans a member beyond the first page', async ({
  openApp,
}) => {
  const [admin, oldest, ...applicants] = await createNamedMembers(
    'Mei',
    'Renée Q.',
    ...range(210).map(() => 'Applicant'),
  );
  const group = await createTestGroup({
    admins: [admin],
    members: [oldest],
    visibility: 'request',
    inactiveMemberships: applicants.map(({ id }) => ({ memberId: id, status: 'pending' })),
  });
  const page = await openApp(admin, { path: `/groups/${group.id}` });
  await getButton(page, /^\d+ people ask to join/).click();
  await getButton(page, 'Approve all').click();
  await getButton(getDialog(page, 'Approve 210 requests?'), 'Approve all').click();
  await expect(page.getByText('210 requests approved')).toBeVisible();

  await getTab(page, 'Members').click();
  await expect(page.getByRole('heading', { name: 'Members, newest first' })).toBeVisible();
  const searchField = page.getByRole('searchbox', { name: /^Search 21\d members/ });
  await searchField.fill(`${oldest.displayName.slice(-6)} renee`);
  await chooseMemberAction(page, oldest, 'Make admin');
  await expect(getRow(page, oldest.displayName)).toContainText('Group admin');
  await chooseMemberAction(page, oldest, 'Warn, pause or ban');
  await getTab(page, 'Ban').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Adverts');
  await getButton(page, 'Ban from group').click();
  await expect(getRow(page, oldest.displayName)).toContainText('Banned on');

  await searchField.clear();
  await filterMembers(page, 'Status', 'Banned');
  await chooseMemberAction(page, oldest, 'Unban');
  await expect(page.getByText('Nobody is banned')).toBeVisible();
  await getTab(page, 'Activity').click();
  await expect(getRow(page, `${admin.displayName} unbanned ${oldest.displayName}`)).toBeVisible();
  await expect(
    getRow(page, `${admin.displayName} made ${oldest.displayName} an admin`),
  ).toBeVisible();
});

test('scrolling reaches the last member of a group of 120', async ({ openApp }) => {
  const [admin, ...members] = await createNamedMembers(...range(120).map(() => 'Walker'));
  const group = await createTestGroup({ admins: [admin], members });
  const page = await openApp(admin, { path: `/groups/${group.id}` });
  await getTab(page, 'Members').click();
  await getRow(page, admin.displayName).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getRow(page, members[0].displayName)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('an organization admin creates a hidden group, adds a member, widens and deletes it', async ({
  openApp,
  expectedErrors,
}) => {
  const admin = await createTestMember({
    displayName: createUniqueName('Noor'),
    isOrganizationAdmin: true,
  });
  const [member] = await createNamedMembers('Ben');
  const name = createUniqueName('Chess');
  const page = await openApp(admin, { path: '/groups' });

  await getButton(page, 'New group').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(`${name} typo`);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await getButton(page, 'Create group').click();
  await expect(page.getByText('Choose who can see this group.')).toBeVisible();
  await expect(page.getByText('Choose at least one member.')).toBeVisible();
  await page.getByRole('radio', { name: /^Hidden/ }).click();
  await getRow(page, 'Choose admins').click();
  await pickMember(page, admin);
  await getButton(page, 'Done').click();

  // The first response is lost. A second group would remain in My groups after the deletion.
  expectedErrors.push(/net::ERR_FAILED/);
  await page.route('**/createGroup', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'Create group').click();
  await expect(page.getByText('can’t be reached right now')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Create group').click();

  await openMemberSettings(page);
  await getRow(page, 'Add members').click();
  await page.getByRole('searchbox', { name: 'Search members' }).fill(admin.displayName);
  await expect(page.getByText('Already in this group')).toBeVisible();
  await pickMember(page, member);
  await getButton(page, 'Add 1 member').click();
  await expect(page.getByText(`${member.displayName} will see all earlier posts`)).toBeVisible();
  await getButton(page, 'Add').click();

  await getTab(page, 'Overview').click();
  await waitForGroupOverview(page);
  await getDetailsRow(page).click();
  await expect(getRow(page, 'Delete group')).toBeDisabled();
  await page.getByRole('radio', { name: /^Public/ }).click();
  await getButton(page, 'Save changes').click();
  await expect(getDialog(page, `Make ${name} public?`)).toContainText('existing posts and events');
  await getButton(page, 'Make public').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getDetailsRow(page)).toContainText('Public');
  await getButton(page, 'Back').click();
  await expect(page.getByText('This group is now public.')).toBeVisible();

  await openMemberSettings(page);
  await chooseMemberAction(page, member, 'Remove from group');
  await getButton(page, 'Remove').click();
  await getTab(page, 'Overview').click();
  await waitForGroupOverview(page);
  await getDetailsRow(page).click();
  await getRow(page, 'Delete group').click();
  await expect(getButton(page, 'Delete for good')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type the group’s name' }).fill(name);
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText(`${name} was deleted`)).toBeVisible();

  await expect(page.getByText('You aren’t in any groups yet')).toBeVisible();
  await getTab(page, 'Discover').click();
  await page.getByRole('searchbox', { name: 'Search groups' }).fill(name);
  await expect(page.getByText('No groups found')).toBeVisible();
});

test('in landscape, New group warns of a duplicate name, lists three members and has a back button', async ({
  openApp,
}) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const { name } = await createTestGroup({ admins: await createNamedMembers('Mei', 'Ben') });
  const page = await openApp(admin, { path: '/groups', viewport: VIEWPORTS.landscape });
  await getButton(page, 'New group').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name.toUpperCase());
  await expect(page.getByText(`There is already a group called ${name}`)).toBeVisible();

  await getRow(page, 'Choose admins').click();
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox').nth(2)).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Done').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('Choose a group')).toBeVisible();
});
