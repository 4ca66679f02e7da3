import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { createTestMember } from '../../support/admin';
import { test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('member profile', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path: '/members' });
  await page.getByRole('tab', { name: /^All/ }).click();
  await page.getByRole('searchbox', { name: 'Search members' }).fill('noor');
  await page.getByRole('button', { name: /^Noor Example/ }).click();
  await page.getByText('Recent posts').waitFor();
  await captureScreen(page, 'member-profile');
});

test('own profile', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText('Membership secretary').waitFor();
  await captureScreen(page, 'own-profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).waitFor();
  await captureScreen(page, 'edit-profile');
});

test('profile setup', async ({ openApp }) => {
  const page = await openApp(await createTestMember({ status: 'onboarding' }));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Alex Newcomer');
  await captureScreen(page, 'profile-setup');
});
