import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { openAdministration, openProfileRow, openRosterEntry } from '../../e2e/admin/adminSteps';
import { submitCode } from '../../e2e/auth/signInSteps';
import { adminFirestore, createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { readEmailCode, readEmailLink } from '../../support/emailCode';

test('renewals', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'Renewals');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'renewals-due');
  await page.getByRole('tab', { name: 'Overdue' }).click();
  await getButton(page, 'Select all').click();
  await captureScreen(page, 'renewals-overdue');
  await getButton(page, /^Remind \d/).click();
  await captureScreen(page, 'renewal-reminder');
});

test('ending a membership and moving an account', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'Member list');
  await page.getByRole('tab', { name: /^Former · \d/ }).click();
  await captureScreen(page, 'former-members');
  await openRosterEntry(page, 'lionel', 'Lionel Ashby');
  await page.getByRole('button', { name: 'Remove from member list' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'lapsed-entry');
  await page.getByRole('button', { name: 'Move to a new e-mail address' }).click();
  await captureScreen(page, 'move-account');
});

test('changing an address, and a lapsed member’s screen', async ({ openApp }) => {
  const member = await createTestMember({ displayName: 'Vera Holm', email: 'v.holm@example.org' });
  const page = await openApp(member);
  await openProfileRow(page, 'E-mail address');
  await page.getByRole('textbox', { name: 'New e-mail address' }).fill('vera@example.net');
  await captureScreen(page, 'change-email');
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Change address')).toBeVisible();
  await captureScreen(page, 'change-email-code');
  await submitCode(page, await readEmailCode('vera@example.net'));
  await expect(page.getByText('Your address is changed.')).toBeVisible();
  await captureScreen(page, 'change-email-done');

  const access = { status: 'suspended', endReason: 'lapsed' };
  await adminFirestore.doc(`accounts/${member.id}`).update(access);
  await expect(page.getByText('Your membership has lapsed')).toBeVisible();
  await captureScreen(page, 'lapsed');

  await page.goto(endpoints.devServerUrl + new URL(await readEmailLink(member.email)).pathname);
  await captureScreen(page, 'undo-email-change');
});
