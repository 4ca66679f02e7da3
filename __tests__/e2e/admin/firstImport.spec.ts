import { randomUUID } from 'node:crypto';
import { buildWorkbook } from '../../builders/workbook';
import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import { readMails } from '../../support/devServer';
import { signInByCode } from '../auth/signInSteps';
import { chooseInDialog, chooseRosterFile, openAdministration } from './adminSteps';

const MAX_TAP_COUNT = 30;

test('a workbook becomes groups and invitations, and an invitee is added to their group', async ({
  openApp,
}) => {
  const [leeds, york] = ['Leeds', 'York'].map(createUniqueName);
  const [email, otherEmail] = [randomUUID(), randomUUID()].map((id) => `${id}@example.org`);
  const name = createUniqueName('Mei Nair');
  const workbook = await buildWorkbook({
    Members: [
      ['E-mail', 'Name', 'Chapter', 'Occupation', 'City'],
      [email, name, leeds, 'Limnologist', 'Otley'],
      [otherEmail, 'Ben Brooks', york, 'Teacher', 'Selby'],
    ],
  });
  let tapCount = 0;
  const page = await openApp(await createTestMember({ isOrganizationAdmin: true }), {
    preparePage: async (newPage) => {
      await newPage.exposeFunction('countTap', () => tapCount++);
      await newPage.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
    },
  });

  await openAdministration(page, 'Import members');
  await chooseRosterFile(page, workbook, 'Members.xlsx');
  await getButton(page, 'Check 2 rows').click();
  await getButton(page, /^Yes, existing members/).click();
  await getButton(page, `Add admin to ${leeds}`).click();
  await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await chooseInDialog(page, 'Done');
  await getButton(page, 'Continue with 2 new groups').click();
  await expect(page.getByText(`Joins ${leeds}`)).toBeVisible();
  await getButton(page, 'Import').click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await getButton(page, /^Invite [\d,]+ people$/).click();
  await expect.poll(() => readMails(email)).toHaveLength(1);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);

  const inviteePage = await openApp(null);
  await signInByCode(inviteePage, email);
  await expect(inviteePage.getByText(`You will join ${leeds}.`)).toBeVisible();
  const cityField = inviteePage.getByRole('textbox', { name: 'City' });
  await expect(cityField).toHaveValue('Otley');
  await cityField.clear();
  await inviteePage.getByRole('checkbox').click();
  await getButton(inviteePage, 'Continue').click();
  await expect(inviteePage.getByRole('dialog')).toContainText('Limnologist');
  await expect(inviteePage.getByRole('dialog')).not.toContainText('Otley');
  await chooseInDialog(inviteePage, 'Publish profile');

  await inviteePage.getByRole('tab', { name: 'Profile' }).click();
  await expect(getButton(inviteePage, 'Job title Limnologist')).toBeVisible();
  await expect(inviteePage.getByText('Otley')).toHaveCount(0);
  await inviteePage.getByRole('tab', { name: /^Groups/ }).click();
  await inviteePage.getByRole('button', { name: leeds }).click();
  await expect(getButton(inviteePage, 'Group settings')).toBeVisible();
});
