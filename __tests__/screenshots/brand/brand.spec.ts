import { getPreviewUrl } from '../../../dev/preview/createPreviewRouter';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { openAdministration } from '../../e2e/admin/adminSteps';
import { requestCode } from '../../e2e/auth/signInSteps';
import { expect, test, VIEWPORTS } from '../../support/browser';
import { captureScreen, captureViewport } from '../../support/captureScreen';

test('appearance', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(page);
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Burgundy' }).click();
  await captureScreen(page, 'appearance');
});

test('the unselected panes of a tablet', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { viewport: VIEWPORTS.tablet });
  for (const [tabName, sectionTitle] of [
    ['Feed', 'Upcoming'],
    ['Groups', 'Upcoming'],
    ['Chats', 'New members'],
    ['Events', 'Upcoming'],
    ['Profile', 'Who to ask'],
  ] as const) {
    await page.getByRole('tab', { name: new RegExp(`^${tabName}`) }).click();
    await expect(
      page.getByRole('heading', { name: sectionTitle, exact: true }).last(),
    ).toBeVisible();
    await captureViewport(page, `tablet-${tabName.toLowerCase()}`);
  }
});

test('the preview, with a mail', async ({ openApp }) => {
  const page = await openApp(null, {
    path: getPreviewUrl(),
    viewport: { width: 1440, height: 860 },
  });
  await requestCode(await openApp(null), 'newcomer@example.org');
  await expect(page.getByTitle('Inbox').contentFrame().getByText('newcomer@')).toBeVisible();
  for (const title of ['Phone 1', 'Phone 2'])
    await expect(
      page.getByTitle(title).contentFrame().getByRole('button', { name: 'Post options' }).first(),
    ).toBeVisible();
  await captureViewport(page, 'preview');
});
