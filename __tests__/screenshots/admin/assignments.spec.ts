import { range } from 'es-toolkit';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import {
  chooseInDialog,
  chooseRosterFile,
  openAdministration,
  openRosterEntry,
} from '../../e2e/admin/adminSteps';
import { signInByCode } from '../../e2e/auth/signInSteps';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

const NAMES = ['Nadia Petrov', 'Oscar Lindqvist', 'Wanjiru Kamau', 'Peter Novak', 'Mei Nair'];
const CHAPTERS = ['Leeds', 'Highlands and Islands', 'Book Circle', 'Trail Runners'];
const ROSTER_CSV = [
  'E-mail,Name,Chapter,Occupation,Joined',
  ...range(18).map(
    (index) =>
      `member${index}@example.org,${NAMES[index % 5]},${CHAPTERS[index % 4]},Teacher,2019-03-25`,
  ),
].join('\n');

test('the groups of an import', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'Import members');
  await chooseRosterFile(page, ROSTER_CSV);
  await getButton(page, 'Check 18 rows').click();
  await expect(page.getByText('Set up your groups')).toBeVisible();
  await captureScreen(page, 'import-groups');
  await getButton(page, 'Add admin to Leeds').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Mei Nair' }).click();
  await captureScreen(page, 'import-group-admins');
  await chooseInDialog(page, 'Done');
  await page.getByRole('checkbox', { name: 'Trail Runners' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-group-list');
});

test('default groups, and the groups of an entry', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'Default groups');
  await expect(page.getByRole('switch', { name: 'Marketplace' })).toBeVisible();
  await captureScreen(page, 'default-groups');
  await getButton(page, 'Back').click();
  await getButton(page, /^Member list Details/).click();
  await openRosterEntry(page, 'Carmen', 'Carmen Duarte');
  await getButton(page, /^Add to a group/).click();
  await expect(page.getByRole('dialog').getByText('Public').first()).toBeVisible();
  await captureScreen(page, 'roster-entry-group-picker');
  await page.getByRole('dialog').getByRole('button', { name: 'Public' }).first().click();
  await expect(getButton(page, / Member$/)).toBeVisible();
  await captureScreen(page, 'roster-entry-groups');
});

test('a prefilled profile setup', async ({ openApp }) => {
  const page = await openApp(null);
  await signInByCode(page, 'abel@example.org');
  await page.getByText(/^You will join/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'setup-prefilled');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Publish profile')).toBeVisible();
  await captureScreen(page, 'setup-preview');
});
