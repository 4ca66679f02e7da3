import { adminFirestore, endpoints } from '../../support/admin';
import { expect, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('public pages', async ({ page }) => {
  for (const collection of ['posts', 'events']) {
    const { docs } = await adminFirestore
      .collection(collection)
      .where('isPublicPreviewEnabled', '==', true)
      .limit(1)
      .get();
    await page.goto(`${endpoints.devServerUrl}/${docs[0]!.ref.path}`);
    await expect(page.getByRole('link', { name: 'Open in Clubroom' })).toBeVisible();
    await captureScreen(page, collection);
  }
  await page.goto(`${endpoints.devServerUrl}/posts/unknown`);
  await captureScreen(page, 'members-only');
});
