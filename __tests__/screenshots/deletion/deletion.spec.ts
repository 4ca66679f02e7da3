import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { chooseInDialog, openAdministration, openProfileRow } from '../../e2e/admin/adminSteps';
import { requestCode } from '../../e2e/auth/signInSteps';
import { endpoints } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('a deletion request', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await openProfileRow(page, 'Request data deletion');
  await expect(page.getByText('What is deleted')).toBeVisible();
  await captureScreen(page, 'request');
  await getButton(page, 'Request deletion').click();
  await chooseInDialog(page, 'Request deletion');
  await expect(page.getByText('Your data will be deleted by')).toBeVisible();
  await captureScreen(page, 'pending');
  await getButton(page, 'Cancel request').click();
  await expect(page.getByText('What is deleted')).toBeVisible();
});

test("the admins' queue", async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page, 'Deletion requests');
  await expect(page.getByText('Paula Winter')).toBeVisible();
  await expect(page.getByText(/^(paula|jonas)@example.org$/)).toHaveCount(2);
  await captureScreen(page, 'queue');
});

test('the public page', async ({ page }) => {
  await page.goto(`${endpoints.devServerUrl}/delete-account`);
  await captureScreen(page, 'public-page');
  await requestCode(page, TEST_LOGINS.member.email);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await captureScreen(page, 'public-page-code');
});
