import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { adminAuth, createTestMember } from '../../support/admin';
import { expect, test } from '../../support/browser';

const { id, email, displayName } = TEST_LOGINS.company;

test.afterEach(() => adminAuth.deleteUser(id));

test('a test login signs in with one click and survives a reload', async ({ openApp }) => {
  await createTestMember({ id, email, displayName });
  const page = await openApp(null, {
    preparePage: (blankPage) => blankPage.context().clearCookies(),
  });

  await page.getByRole('button', { name: 'Test login: Company' }).click();
  await expect(page.getByRole('heading', { name: 'Feed', exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Feed', exact: true })).toBeVisible();
  await expect(page.getByRole('toolbar', { name: 'Test logins' })).toBeHidden();
});
