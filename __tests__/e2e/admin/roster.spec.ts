import { collections, getDirectChannelId, MAX_ROSTER_FILE_SIZE_BYTES } from '@clubroom/domain';
import { readFile } from 'node:fs/promises';
import { buildRosterFields } from '../../builders/rosterEntry';
import { buildWorkbook } from '../../builders/workbook';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { completeProfileSetup, signInByCode } from '../auth/signInSteps';
import { createNamedMembers, getRow, getTab } from '../groups/groupSteps';
import { getMessage, sendMessage } from '../messages/conversationHelpers';
import {
  chooseInDialog,
  chooseRosterFile,
  openAdministration,
  openRosterEntry,
} from './adminSteps';

test.afterEach(() => adminFirestore.doc(collections.rosterMapping.getDocumentPath()).delete());

test('an imported member signs in for the first time', async ({ openApp }) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  // Sorts before every other address in the list of absent members.
  const absent = await createTestMember({ email: `0.${admin.id}@example.org` });
  const { email } = buildRosterFields();
  const workbook = await buildWorkbook({
    Notes: [['Updated in May']],
    People: [
      ['Our members'],
      ['First name', 'Last name', 'E-mail', 'Elected', 'Status'],
      ['Renée', 'Import', email, '03/04/1998', 'Active'],
      ['Tom', 'Typo', 'tom.example.org', null, 'Active'],
      ['Una', 'Undated', buildRosterFields().email, 'n/a', 'Active'],
      ['Gus', 'Guest', buildRosterFields().email, null, 'Guest'],
    ],
  });
  const page = await openApp(admin);
  await openAdministration(page, 'Import members');

  await chooseRosterFile(page, Buffer.alloc(MAX_ROSTER_FILE_SIZE_BYTES + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 5 MB');
  await chooseRosterFile(page, Buffer.from(`Renée,${email}`, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('workbook (.xlsx) itself');
  await chooseRosterFile(page, workbook, 'Members.xlsx');
  await page.getByRole('button', { name: /^People/ }).click();
  await getButton(page, 'Elected: Leave out').click();
  await page.getByRole('radio', { name: 'Member since' }).click();
  await getButton(page, 'Check 4 rows').click();
  await expect(page.getByRole('button', { name: 'Day first' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Elected: Member since')).toBeVisible();
  await page.getByRole('switch', { name: 'Guest' }).click();
  await getButton(page, 'Check 4 rows').click();
  await page.getByRole('button', { name: 'Day first' }).click();
  await page.getByRole('button', { name: 'Yes, an existing member' }).click();
  await expect(page.getByText('since 3 April 1998')).toBeVisible();
  await page.getByRole('tab', { name: 'Rejected · 1' }).click();
  await expect(page.getByText('Row 4')).toBeVisible();

  await page.getByRole('tab', { name: 'Absent' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await page.getByRole('checkbox', { name: absent.displayName }).click();
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(page.getByText('Add 2, end access for 1')).toBeVisible();
  await getButton(page, 'Import').click();
  await chooseInDialog(page, 'Import and end access');
  await expect(page.getByText('2 added · 1 lost access · 1 skipped')).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Not now')).toBeHidden();
  await expect(getButton(page, /^Invite /)).toBeVisible();
  await page.getByRole('button', { name: /^Member list/ }).click();
  await page.getByRole('tab', { name: 'Never signed in' }).click();
  await page.getByRole('searchbox').fill(`renee ${email}`);
  await expect(page.getByRole('button', { name: 'Renée Import' })).toBeVisible();

  const memberPage = await openApp(null);
  await signInByCode(memberPage, email);
  await completeProfileSetup(memberPage, 'Renée Import');
  await memberPage.getByRole('tab', { name: 'Profile' }).click();
  await expect(memberPage.getByText(/Member since .*1998/)).toBeVisible();
});

test('an admin adds, corrects, exports and removes an entry', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 400.*saveRosterEntry/);
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const { email } = buildRosterFields();
  const membershipNumber = `00${admin.id.slice(-8)}`;
  const page = await openApp(admin);
  await openAdministration(page, 'Member list');

  await getButton(page, 'Add a person').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(admin.email);
  await page.getByRole('textbox', { name: 'Name' }).fill('=Hugo Entry');
  await page.getByRole('textbox', { name: 'Membership number' }).fill(membershipNumber);
  await getButton(page, 'Add to member list').click();
  await expect(page.getByRole('alert')).toContainText('already on the member list');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Add to member list').click();

  await openRosterEntry(page, membershipNumber, 'Hugo Entry');
  await getButton(page, 'Edit details').click();
  await page.getByRole('button', { name: 'Member since' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /day 15 / })
    .click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit details')).toBeVisible();
  await expect(page.getByText(/^15 \w+ \d{4}$/)).toBeVisible();

  await openAdministration(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export members' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `"${email}","'=Hugo Entry"`,
  );

  await page.getByRole('button', { name: 'Member list' }).click();
  await openRosterEntry(page, email, 'Hugo Entry');
  await getButton(page, 'Remove from member list').click();
  await chooseInDialog(page, 'Remove');
  await expect(page.getByText('No one matches')).toBeVisible();

  await openAdministration(page, 'Activity log');
  await expect(page.getByText('removed =Hugo Entry from the member list')).toBeVisible();
});

test('suspension closes an open chat, and reinstatement allows a new sign-in', async ({
  openApp,
}) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const member = await createTestMember();
  const memberPage = await openApp(member, {
    path: `/chats/${getDirectChannelId(admin.id, member.id)}`,
  });
  await sendMessage(memberPage, 'Still here');
  await expect(getMessage(memberPage, 'Still here')).toBeVisible();

  const page = await openApp(admin);
  await openAdministration(page, 'Member list');
  await openRosterEntry(page, member.displayName, member.displayName);
  await page.getByRole('button', { name: /^Suspend/ }).click();
  await chooseInDialog(page, 'Suspend');
  await expect(memberPage.getByText('Your account is suspended')).toBeVisible();
  await expect(memberPage.getByText(/write to .*@/)).toBeVisible();
  await expect(memberPage.getByText('Still here')).toHaveCount(0);

  await page.getByRole('button', { name: /^Reinstate/ }).click();
  await page.getByRole('switch', { name: 'Company' }).click();
  await page.getByRole('switch', { name: 'Admin' }).click();
  await chooseInDialog(page, 'Make admin');
  await signInByCode(memberPage, member.email);
  await memberPage.getByRole('tab', { name: 'Profile' }).click();
  await expect(
    memberPage.getByText('Company', { exact: true }).filter({ visible: true }),
  ).toBeVisible();

  await openAdministration(memberPage, 'Member list');
  await page.getByRole('switch', { name: 'Admin' }).click();
  await expect(
    memberPage.getByText('For organization admins').filter({ visible: true }),
  ).toBeVisible();
});

test('suspending the only admin of a group names it and promotes the chosen member', async ({
  openApp,
}) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const [groupAdmin, senior, junior] = await createNamedMembers('Mei', 'Kofi', 'Ben');
  const group = await createTestGroup({ admins: [groupAdmin], members: [senior, junior] });
  const page = await openApp(admin);
  await openAdministration(page, 'Member list');
  await openRosterEntry(page, groupAdmin.displayName, groupAdmin.displayName);

  await getRow(page, 'Suspend').click();
  await expect(page.getByText(`New admin: ${senior.displayName}`)).toBeVisible();
  await getRow(page, `Change the new admin of ${group.name}`).click();
  await getRow(page, junior.displayName).click();
  await chooseInDialog(page, 'Suspend');
  await expect(getRow(page, 'Reinstate')).toBeVisible();

  await page.goto(`/groups/${group.id}`);
  await getTab(page, 'Members').click();
  await expect(getRow(page, junior.displayName)).toContainText('Group admin');
});
