import { collections } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { adminFirestore, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { chooseFiles } from '../media/mediaHelpers';
import { openAdministration } from './adminSteps';

const GREEN = 'rgb(11, 107, 79)';
const DEFAULT_HEADER_COLOR = 'rgb(29, 18, 131)';

/** Collects every background colour that the page renders, from its first frame on. */
function recordBackgroundColors(page: Page) {
  return page.addInitScript(() => {
    const colors = new Set<string>();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('#root *'))
        colors.add(getComputedStyle(element).backgroundColor);
      sessionStorage.setItem('backgroundColors', [...colors].join());
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
}

test.afterEach(() => adminFirestore.doc(collections.appearance.getDocumentPath()).delete());

test('an admin’s brand reaches a running app and sign-in, and a later launch never shows the default', async ({
  openApp,
}) => {
  const memberPage = await openApp(await createTestMember());
  await expect(memberPage.getByRole('heading', { name: 'Feed' })).toHaveText('Example Society');

  const page = await openApp(await createTestMember({ isOrganizationAdmin: true }));
  await openAdministration(page);
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('textbox', { name: 'Organization name' }).fill('Rowing Club');
  await page.getByRole('textbox', { name: 'Colour code' }).fill('green');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a colour code')).toBeVisible();
  await page.getByRole('radio', { name: 'Green' }).click();
  const preview = page.getByRole('img', { name: 'Light preview' });
  await expect(preview).toContainText('Rowing Club');
  await expect(preview.getByText('See you there!').locator('..')).toHaveCSS(
    'background-color',
    GREEN,
  );
  await getButton(page, 'Add a logo').click();
  await chooseFiles(page, () => getButton(page, 'Choose a photo').click(), [
    await createPhotoFile('lake'),
  ]);
  await expect(getButton(page, 'Change logo')).toBeEnabled();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Appearance saved')).toBeVisible();

  await expect(memberPage.getByRole('heading', { name: 'Feed' })).toHaveText('Rowing Club');
  const logo = memberPage.getByRole('img', { name: 'Rowing Club' }).locator('img');
  await expect(logo).toHaveJSProperty('naturalWidth', 512);

  const visitorPage = await openApp(null, { preparePage: recordBackgroundColors });
  await expect(visitorPage.getByText('Rowing Club')).toBeVisible();
  // The request never settles, so only the stored brand can apply.
  await visitorPage.route('**/settings.json', () => undefined);
  await visitorPage.reload();
  await expect(getButton(visitorPage, 'Send code')).toBeVisible();
  const colors = await visitorPage.evaluate(() => sessionStorage.getItem('backgroundColors'));
  expect(colors).toContain(GREEN);
  expect(colors).not.toContain(DEFAULT_HEADER_COLOR);
});
