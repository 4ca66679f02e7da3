import { collections } from '@clubroom/domain';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { buildWorkbook } from '../../builders/workbook';
import { chooseRosterFile, openAdministration, openRosterEntry } from '../../e2e/admin/adminSteps';
import { adminFirestore } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

const ROSTER_ROWS = [
  'Mail;Given name;Surname;Occupation;Admitted;Paid to;Status;IBAN',
  'nadia@example.org;Nadia;Petrov;Hydrologist;03/04/2021;2035;Active;GB00 0000 0000 0001',
  'oscar@example.org;Oscar;Lindqvist;Teacher;01/09/2025;2035;Active;GB00 0000 0000 0002',
  'wanjiru@example.org;Wanjiru;Kamau;;;;Honorary;',
  `${TEST_LOGINS.member.email};Benjamin;Sample;;02/03/2024;;Active;`,
  'peter.example.org;Peter;Novak;;;;Active;',
  'nadia@example.org;Nadia;Petrova;;;;Active;',
  'rosa@example.org;Rosa;Marin;;;;Resigned;',
].map((line) => line.split(';'));

test('administration and the member list', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page);
  await expect(page.getByRole('switch', { name: 'Open sign-up' })).toBeChecked();
  await page.getByRole('switch', { name: 'Open sign-up' }).scrollIntoViewIfNeeded();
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
  const workbook = await buildWorkbook({ Everyone: ROSTER_ROWS, Fees: [['Yearly', 40]] });
  await chooseRosterFile(page, workbook, 'Members 2027.xlsx');
  await expect(page.getByText('Which sheet')).toBeVisible();
  await captureScreen(page, 'import-sheets');
  await page.getByRole('button', { name: /^Everyone/ }).click();
  await expect(getButton(page, 'Check 7 rows')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await getButton(page, 'Occupation: Job title').click();
  await captureScreen(page, 'import-column-use');
  await page.getByRole('radio', { name: 'Job title' }).click();
  await page.getByRole('switch', { name: 'Resigned' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-statuses');
  await getButton(page, 'Check 7 rows').click();
  await expect(page.getByRole('button', { name: 'Day first' })).toBeVisible();
  await captureScreen(page, 'import-date-order');
  await page.getByRole('button', { name: 'Day first' }).click();
  await expect(page.getByText('without a “Member since” date')).toBeVisible();
  await captureScreen(page, 'import-existing-members');
  await page.getByRole('button', { name: 'Yes, an existing member' }).click();
  for (const tabName of ['New', 'Changed', 'Rejected', 'Left out', 'Absent']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `import-${tabName.toLowerCase().replace(' ', '-')}`);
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
  await expect(page.getByText('Spam or scam').first()).toBeVisible();
  await captureScreen(page, 'reports');
  await page.getByRole('button', { name: 'Victor Sterling' }).first().click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Impersonation' }).click();
  await captureScreen(page, 'report-form');
});
