import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { buildPublicSettings } from '../../builders/services';
import { openAdministration } from '../../e2e/admin/adminSteps';
import { adminFirestore } from '../../support/admin';
import { expect, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('system status', async ({ openApp }) => {
  await adminFirestore.doc('serviceStatuses/mail').update({ failedAt: new Date() });
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page);
  await page.getByRole('button', { name: 'System status' }).click();
  await expect(page.getByText('Sign-in codes may not arrive.')).toBeVisible();
  await captureScreen(page, 'system-status');
});

test('update required', async ({ openApp }) => {
  const json = buildPublicSettings({ minimumAppVersion: '99.0.0' });
  const page = await openApp(TEST_LOGINS.member, {
    preparePage: (blankPage) =>
      blankPage.route('**/settings.json', (route) => route.fulfill({ json })),
  });
  await expect(page.getByRole('heading', { name: 'Please update the app' })).toBeVisible();
  await captureScreen(page, 'update-required');
});
