import { createPdfFile, createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getArticle } from '../../e2e/feed/feedHelpers';
import { attachFiles, expectImageLoaded } from '../../e2e/media/mediaHelpers';
import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('Feed, post and composer', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await expectImageLoaded(getButton(page, 'Photo 1 of 6'));
  await captureScreen(page, 'feed');

  await page.getByText('Our annual meeting').click();
  await expect(getArticle(page, 'set out the chairs')).toBeVisible();
  await captureScreen(page, 'post');
  await getButton(page, 'Post options').click();
  await captureScreen(page, 'post-menu');
  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();

  await getButton(page, 'New post').click();
  await page.getByRole('button', { name: 'Choose a group' }).click();
  await captureScreen(page, 'group-picker');
  await page.getByRole('button', { name: 'Trail Runners' }).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill('Saturday’s route follows the lake.');
  await attachFiles(page, 'Choose photos', [await createPhotoFile('lake')]);
  await attachFiles(page, 'Choose files', [await createPdfFile('Route')]);
  await expect(getButton(page, 'Send')).toBeEnabled();
  await captureScreen(page, 'composer');
});

test('Feed without a group', async ({ openApp }) => {
  const page = await openApp(await createTestMember({ displayName: 'Ivy Example' }));
  await expect(getArticle(page, 'Our annual meeting')).toBeVisible();
  await expect(page.getByText('Join a group to see posts')).toBeVisible();
  await captureScreen(page, 'feed-without-group');
});
