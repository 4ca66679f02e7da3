import { getDirectChannelId, MAX_FILE_SIZE_BYTES } from '@clubroom/domain';
import { range } from 'es-toolkit';
import exifr from 'exifr';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { readVideoFile } from '../../../dev/media/samples/sampleFiles';
import { createAnimation } from '../../builders/animation';
import { adminFirestore, createTestMember } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { listObjectKeys, setUploadFailure } from '../../support/devServer';
import { createGroupWithPost } from '../feed/feedHelpers';
import {
  createGeotaggedPhoto,
  HTML_FILE,
  openComposer,
  readStoredAttachments,
  readStoredObject,
  UPLOAD_FAILURE_PATTERN,
  waitForPlayback,
} from './mediaFixtures';
import {
  attachFiles,
  expectImageLoaded,
  getDraftAttachments,
  openAttachmentSource,
  setPermission,
} from './mediaHelpers';

const queryPosts = (authorId: string) =>
  adminFirestore.collection('posts').where('authorId', '==', authorId);

test('a photo is stored upright without location, a video without location, a document unchanged', async ({
  openApp,
}) => {
  const { admin, group } = await createGroupWithPost();
  const [photoFile, videoFile] = await Promise.all([createGeotaggedPhoto(), readVideoFile()]);
  expect(await exifr.gps(photoFile.buffer)).toEqual({ latitude: 12.5, longitude: -45 });
  expect(await exifr.orientation(photoFile.buffer)).toBe(6);
  expect(videoFile.buffer.includes('+12.3456')).toBe(true);

  const page = await openApp(admin);
  await openComposer(page, group.name);
  await attachFiles(page, 'Choose files', [HTML_FILE]);
  await attachFiles(page, 'Choose a video', [videoFile]);
  await attachFiles(page, 'Choose photos', [photoFile]);
  await expect(getDraftAttachments(page)).toHaveCount(3);
  await getButton(page, 'Send').click();
  const [photo, video, file] = await readStoredAttachments(queryPosts(admin.id));

  expect(photo).toMatchObject({
    kind: 'photo',
    fileName: 'IMG_0042.jpg',
    width: 1200,
    height: 2400,
  });
  for (const [url, height] of [
    [photo?.url, 2400],
    [photo?.thumbnailUrl, 980],
  ] as const) {
    const content = await readStoredObject(url);
    const metadata = await sharp(content).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: height / 2, height });
    expect([metadata.exif, metadata.xmp, metadata.orientation]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    const pixels = await sharp(content).raw().toBuffer();
    const corners = [...pixels.subarray(0, 3), ...pixels.subarray(-3)];
    expect(
      corners.map((value) => Math.round(value / 255)),
      'red above blue',
    ).toEqual([1, 0, 0, 0, 0, 1]);
  }

  const storedVideo = await readStoredObject(video?.url);
  expect(video).toMatchObject({
    kind: 'video',
    width: 600,
    height: 400,
    sizeBytes: storedVideo.length,
  });
  expect(storedVideo.includes('+12.3456')).toBe(false);
  expect(
    (await sharp(await readStoredObject(video?.thumbnailUrl)).stats()).entropy,
  ).toBeGreaterThan(1);
  await getButton(page, 'Play video').click();
  await waitForPlayback(page);
  await getButton(page, 'Back').click();

  expect(await readStoredObject(file?.url)).toEqual(HTML_FILE.buffer);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download Route notes.html' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Route notes.html');
  expect(await readFile(await download.path())).toEqual(HTML_FILE.buffer);
  await expect(page.getByText('Rendered heading')).toBeHidden();
});

test('an animated GIF plays in the feed, and a long screenshot stays readable', async ({
  openApp,
}) => {
  const { admin, group } = await createGroupWithPost();
  const animation = await createAnimation('gif');
  const screenshot = sharp({
    create: { width: 1080, height: 9000, channels: 3, background: 'teal' },
  });
  const page = await openApp(admin);
  await openComposer(page, group.name);
  await attachFiles(page, 'Choose photos', [
    { name: 'wave.gif', mimeType: 'image/gif', buffer: animation },
    { name: 'thread.png', mimeType: 'image/png', buffer: await screenshot.png().toBuffer() },
  ]);
  await getButton(page, 'Send').click();

  const [gif, longPhoto] = await readStoredAttachments(queryPosts(admin.id));
  expect(gif).toMatchObject({ kind: 'photo', fileName: 'wave.gif', thumbnailUrl: null, width: 40 });
  expect(await readStoredObject(gif?.url)).toEqual(animation);
  expect(await sharp(await readStoredObject(longPhoto?.url)).metadata()).toMatchObject({
    width: 709,
  });
  await expectImageLoaded(getButton(page, 'Photo 1 of 2'));
});

test('limits reject a file before its upload, and Send waits for failed and running uploads', async ({
  openApp,
  expectedErrors,
}, testInfo) => {
  expectedErrors.push(UPLOAD_FAILURE_PATTERN);
  const { admin, group } = await createGroupWithPost();
  const page = await openApp(admin);
  const sendButton = getButton(page, 'Send');
  await openComposer(page, group.name);
  await page.getByRole('textbox', { name: 'Your post' }).fill('Minutes');

  const oversizedPath = testInfo.outputPath('oversized.zip');
  await writeFile(oversizedPath, '');
  await truncate(oversizedPath, MAX_FILE_SIZE_BYTES + 1);
  await attachFiles(page, 'Choose files', [oversizedPath]);
  await expect(page.getByText('This file is larger than 100 MB.')).toBeVisible();
  await expect(getDraftAttachments(page)).toHaveCount(0);

  await setUploadFailure(admin.id, true);
  await attachFiles(
    page,
    'Choose files',
    range(6).map((index) => ({ ...HTML_FILE, name: `${index}.html` })),
  );
  await expect(page.getByText('You can add up to 5 files.')).toBeVisible();
  await expect(page.getByText('Failed', { exact: true })).toHaveCount(5);
  await expect(getButton(page, 'Remove 4.html')).toBeInViewport();
  await expect(sendButton).toBeDisabled();
  expect(await listObjectKeys(`uploads/${admin.id}/`)).toEqual([]);

  await setUploadFailure(admin.id, false);
  await getButton(page, 'Remove 1.html').click();
  await getButton(page, 'Failed. Retry uploading 0.html').click();
  await expect(page.getByText('Failed', { exact: true })).toHaveCount(3);

  const interceptedUpload = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/media/objects/**', (route) => resolve(() => route.continue()), {
      times: 1,
    });
  });
  await getButton(page, 'Retry').click();
  const continueUpload = await interceptedUpload;
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(page.getByRole('progressbar', { name: /^Uploading / })).toHaveCount(1);
  await expect(sendButton).toBeDisabled();
  await continueUpload();
  await sendButton.click();

  const attachments = await readStoredAttachments(queryPosts(admin.id));
  expect(attachments.map(({ fileName }) => fileName)).toEqual([
    '0.html',
    '2.html',
    '3.html',
    '4.html',
  ]);
  expect(await listObjectKeys(`uploads/${admin.id}/`)).toHaveLength(4);
});

test('a chat explains denied permissions, then records, retakes and sends a video', async ({
  openApp,
  expectedErrors,
}) => {
  // expo-video's web player does not handle this rejection if the preview closes before it plays.
  expectedErrors.push(/The play\(\) request was interrupted/);
  const [sender, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  const channelId = getDirectChannelId(sender.id, recipient.id);
  const page = await openApp(sender, {
    path: `/chats/${channelId}`,
    preparePage: (newPage) => newPage.clock.install(),
  });

  for (const [kind, source, title] of [
    ['camera', 'Take a photo', 'Allow camera access'],
    ['microphone', 'Record a video', 'Allow microphone access'],
  ] as const) {
    await setPermission(page, kind, 'denied');
    await openAttachmentSource(page, source);
    await page
      .getByRole('dialog', { name: title })
      .getByRole('button', { name: 'Open settings' })
      .click();
    await expect(page.getByText('this opens the system settings')).toBeVisible();
    await setPermission(page, kind, 'granted');
  }

  await openAttachmentSource(page, 'Record a video');
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[1-9]|[1-5]\d) \/ 3:00$/);
  await expect(getButton(page, 'Flip camera')).toBeDisabled();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Retake').click();

  await getButton(page, 'Flip camera').click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00 / 3:00');
  await page.clock.fastForward('03:00');
  await getButton(page, 'Use video').click();
  await openAttachmentSource(page, 'Choose a video');
  await expect(page.getByText('You can add only 1 video.')).toBeVisible();
  await getButton(page, 'Send').click();

  const messages = adminFirestore.collection(`channels/${channelId}/messages`);
  expect(await readStoredAttachments(messages)).toMatchObject([
    { kind: 'video', mime: 'video/mp4' },
  ]);
  const recipientPage = await openApp(recipient, { path: `/chats/${channelId}` });
  await expectImageLoaded(getButton(recipientPage, 'Play video'));
  await getButton(recipientPage, 'Play video').click();
  await waitForPlayback(recipientPage);
});
