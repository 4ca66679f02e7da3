import { collections } from '@clubroom/domain';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import {
  chooseRosterFile,
  openAdministration,
  openProfileRow,
  openRosterEntry,
} from '../../e2e/admin/adminSteps';
import { adminFirestore } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

const ROSTER_CSV = [
  'Member no.;First name;Last name;E-mail;Joined',
  '00901;Nadia;Petrov;nadia@example.org;03/04/2021',
  '00902;Oscar;Lindqvist;oscar@example.org;01/09/2025',
  '00903;Wanjiru;Kamau;wanjiru@example.org;',
  `;Benjamin;Sample;${TEST_LOGINS.member.email};02/03/2024`,
  '00904;Peter;Novak;peter.example.org;',
  '00905;Nadia;Petrova;nadia@example.org;',
].join('\n');

test('administration and the member list', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openProfileRow(page, 'Administration');
  await expect(page.getByRole('switch', { name: 'Open sign-up' })).toBeChecked();
  await captureScreen(page, 'administration');
  await page.getByRole('button', { name: 'Member list' }).click();
  await expect(page.getByText('Abel Brandt')).toBeVisible();
  await captureScreen(page, 'roster');
  await openRosterEntry(page, 'print', TEST_LOGINS.company.displayName);
  await captureScreen(page, 'roster-entry');
  await getButton(page, 'Edit details').click();
  await captureScreen(page, 'roster-entry-form');
});

test('import', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'Import members');
  await captureScreen(page, 'import');
  await chooseRosterFile(page, ROSTER_CSV);
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScreen(page, 'import-date-order');
  await page.getByRole('radio', { name: 'Day first' }).click();
  for (const tabName of ['New', 'Changed', 'Rejected', 'Absent']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `import-${tabName.toLowerCase()}`);
  }
  await page.route('**/importRoster', async (route) => {
    const progressReference = adminFirestore.doc(collections.rosterImport.getDocumentPath());
    await progressReference.set({ completedCount: 1, totalCount: 4, updatedAt: new Date(0) });
    await expect(page.getByText('1 of 4')).toBeVisible();
    await captureScreen(page, 'import-progress');
    await route.continue();
  });
  await getButton(page, 'Import').click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await captureScreen(page, 'import-result');
});

test('reports and the activity log', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'Activity log');
  await expect(page.getByText('Barry Quill')).toBeVisible();
  await expect(page.getByText('Wilma Stroud')).toBeVisible();
  await captureScreen(page, 'activity-log');
  await openAdministration(page, 'Reports');
  await expect(page.getByText('Spam or scam')).toBeVisible();
  await captureScreen(page, 'reports');
  await page.getByRole('button', { name: 'Victor Sterling' }).first().click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Impersonation' }).click();
  await captureScreen(page, 'report-form');
});
