import { readFile } from 'node:fs/promises';
import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { readMails, setMailFailure } from '../../support/devServer';
import { addRosterAddress } from '../../support/rosterEntries';
import { openAdministration, openProfileRow } from './adminSteps';

const INVITE_LABEL_PATTERN = /^Invite [\d,]+ people$/;

test('an admin tests and sends invitations, and the link fills in the address', async ({
  openApp,
}) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const [email, refusedEmail] = await Promise.all([addRosterAddress(), addRosterAddress()]);
  await setMailFailure(refusedEmail, true);
  const page = await openApp(admin);
  await openAdministration(page);
  await getButton(page, INVITE_LABEL_PATTERN).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('See you in the app!');
  await getButton(page, 'Send me a test').click();
  await expect(page.getByText(`Test sent to ${admin.email}`)).toBeVisible();
  expect(await readMails(admin.email)).toHaveLength(1);
  expect(await readMails(email)).toEqual([]);

  await getButton(page, INVITE_LABEL_PATTERN).click();
  await expect(page.getByText('Finished', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: refusedEmail }).click();
  await setMailFailure(refusedEmail, false);
  await page.getByRole('button', { name: 'Send the invitation again' }).click();
  await getButton(page, 'Invite 1 person').click();
  await expect
    .poll(() => readMails(refusedEmail))
    .toMatchObject([{ text: expect.stringContaining('See you in the app!') }]);

  const [mail] = await readMails(email);
  const invitedPage = await openApp(null, { path: /\/join\S+/.exec(mail!.text)![0] });
  await expect(invitedPage.getByRole('textbox')).toHaveValue(email);
});

test('a member downloads their data', async ({ openApp }) => {
  const member = await createTestMember();
  const page = await openApp(member);
  const download = page.waitForEvent('download');
  await openProfileRow(page, 'Download my data');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    accounts: [{ email: member.email }],
    members: [{ displayName: member.displayName }],
  });
});
