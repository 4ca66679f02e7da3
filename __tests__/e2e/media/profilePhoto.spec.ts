import sharp from 'sharp';
import { adminFirestore, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { listObjectKeys, setUploadFailure } from '../../support/devServer';
import { waitUntil } from '../../support/waitUntil';
import { createGeotaggedPhoto, readStoredObject, UPLOAD_FAILURE_PATTERN } from './mediaFixtures';
import { chooseProfilePhoto, expectImageLoaded, setPermission } from './mediaHelpers';

test('a profile photo is retried during setup, stored square without metadata, and removed', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(UPLOAD_FAILURE_PATTERN);
  const member = await createTestMember({ status: 'onboarding' });
  const page = await openApp(member);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada Sample');
  await page.getByRole('checkbox', { name: 'I accept the terms' }).check();

  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
  await page
    .getByRole('dialog', { name: 'Allow camera access' })
    .getByRole('button', { name: 'Not now' })
    .click();

  await setUploadFailure(member.id, true);
  await chooseProfilePhoto(page, await createGeotaggedPhoto());
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await setUploadFailure(member.id, false);
  await getButton(page, 'Retry').click();
  await getButton(page, 'Continue').click();

  const photoUrl = await waitUntil<string>(
    async () => (await adminFirestore.doc(`members/${member.id}`).get()).get('photoUrl') ?? null,
  );
  const { width, height, exif } = await sharp(await readStoredObject(photoUrl)).metadata();
  expect({ width, height, exif }).toEqual({ width: 640, height: 640, exif: undefined });

  const profilePage = await openApp(member);
  await profilePage.getByRole('tab', { name: 'Profile' }).click();
  await getButton(profilePage, 'Edit profile').click();
  await expectImageLoaded(getButton(profilePage, 'Change photo'));
  await getButton(profilePage, 'Change photo').click();
  await getButton(profilePage, 'Remove photo').click();
  await getButton(profilePage, 'Save').click();
  await expect.poll(() => listObjectKeys(`avatars/${member.id}/`)).toEqual([]);
});

test('an undecodable photo shows an error without Retry', async ({ openApp }) => {
  const page = await openApp(await createTestMember({ status: 'onboarding' }));
  const photo = await createGeotaggedPhoto();

  await chooseProfilePhoto(page, { ...photo, buffer: Buffer.from('not an image') });
  await expect(page.getByRole('alert')).toContainText('Choose another one.');
  await expect(page.getByRole('button', { name: /Retry/ })).toHaveCount(0);

  await chooseProfilePhoto(page, photo);
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(getButton(page, 'Continue')).toBeEnabled();
});
