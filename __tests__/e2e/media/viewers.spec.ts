import type { Page } from '@playwright/test';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { createGroupWithPost } from '../feed/feedHelpers';
import { HTML_FILE } from './mediaFixtures';
import { expectImageLoaded } from './mediaHelpers';

async function swipeBy(page: Page, deltaX: number, deltaY: number) {
  const [x, y] = [320, 360];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 6 });
  await page.mouse.up();
}

test('photos swipe and zoom, and the bundled page renders each page of a PDF', async ({
  openApp,
  expectedErrors,
}) => {
  const { author, admin, post } = await createGroupWithPost('request');
  const mislabelledFile = { ...HTML_FILE, name: 'Not a.pdf', mimeType: 'application/pdf' };
  const attachments = await storeSampleAttachments(author.id, [
    'sunrise',
    'lake',
    'trail',
    'garden',
    'books',
    { pdf: 'Agenda' },
    { file: mislabelledFile },
  ]);
  await storeFeedContent([{ ...post, attachments }]);
  const page = await openApp(admin, { path: `/posts/${post.id}` });

  await test.step('photo viewer', async () => {
    await expect(getButton(page, 'Photo 3 of 5, +2 more')).toHaveText('+2');
    await expectImageLoaded(getButton(page, 'Photo 2 of 5'));
    await getButton(page, 'Photo 2 of 5').click();
    const photo = page.getByRole('img', { name: 'Photo', exact: true });
    await expect(photo).toHaveJSProperty('naturalWidth', 1200);

    await swipeBy(page, -300, 0);
    await expect(page.getByRole('heading', { name: 'Photo 3 of 5' })).toBeVisible();
    await getButton(page, 'Next photo').click();
    await expect(page.getByRole('heading', { name: 'Photo 4 of 5' })).toBeVisible();

    await page.mouse.dblclick(195, 450, { delay: 20 });
    await expect
      .poll(async () => (await photo.boundingBox())?.width)
      .toBeGreaterThan(2 * VIEWPORTS.portrait.width);
    await getButton(page, 'Previous photo').click();
    await page.setViewportSize(VIEWPORTS.landscape);
    await expect(page.getByRole('heading', { name: 'Photo 3 of 5' })).toBeVisible();
    await expect(photo).toBeInViewport({ ratio: 0.99 });
    await page.setViewportSize(VIEWPORTS.portrait);
    await expect(photo).toHaveJSProperty('width', VIEWPORTS.portrait.width);
    // A swipe must be fast, which a loaded machine may not manage at the first attempt.
    await expect(async () => {
      await swipeBy(page, 0, 300);
      await expect(photo).toBeHidden({ timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  });

  await test.step('PDF viewer', async () => {
    const hostNames = new Set<string>();
    page.on('request', (request) => hostNames.add(new URL(request.url()).hostname));
    await page.getByRole('button', { name: 'Open Agenda.pdf' }).click();
    await expect(page.getByText('Page 1 of 3')).toBeVisible();
    const frame = page.frameLocator('iframe[title="Agenda.pdf"]');
    for (const [index, heading] of [
      'Order of the evening',
      'Plans for the year',
      'Where the money goes',
    ].entries()) {
      const pdfPage = frame.getByRole('region').nth(index);
      await pdfPage.evaluate((element) => element.scrollIntoView());
      await expect(pdfPage).toContainText(heading);
      const readBannerColor = () =>
        pdfPage
          .locator('canvas')
          .evaluate((canvas: HTMLCanvasElement) =>
            canvas.getContext('2d')?.getImageData(5, 5, 1, 1).data.join(),
          );
      await expect.poll(readBannerColor).toBe('28,18,130,255');
    }
    await expect(page.getByText('Page 3 of 3')).toBeVisible();
    expect(
      [...hostNames].filter((hostName) => !['', 'localhost', '127.0.0.1'].includes(hostName)),
    ).toEqual([]);
    await getButton(page, 'Back').click();

    await page.getByRole('button', { name: 'Open Not a.pdf' }).click();
    await expect(page.getByRole('alert')).toContainText('This PDF couldn’t be shown');
    await expect(page.locator('iframe')).toHaveCount(0);
    await getButton(page, 'Back').click();
  });

  await test.step('a storage outage is not reported as a corrupt PDF', async () => {
    expectedErrors.push(/status of 503|ERR_CONNECTION_RESET/);
    const objectUrlPattern = '**/media/objects/**';
    const headers = { 'access-control-allow-origin': '*' };
    await page.route(objectUrlPattern, (route) => route.fulfill({ status: 503, headers }));
    await page.getByRole('button', { name: 'Open Agenda.pdf' }).click();
    await expect(page.getByRole('alert')).toContainText('Check your connection');

    await page.route(objectUrlPattern, (route) => route.abort('connectionreset'));
    await Promise.all([page.waitForEvent('requestfailed'), getButton(page, 'Retry').click()]);
    await expect(page.getByRole('alert')).toContainText('Check your connection');

    await page.unroute(objectUrlPattern);
    await getButton(page, 'Retry').click();
    await expect(page.getByText('Page 1 of 3')).toBeVisible();
  });
});
