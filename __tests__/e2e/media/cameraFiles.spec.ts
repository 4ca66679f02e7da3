import sharp from 'sharp';
import { readVideoFile } from '../../../dev/media/samples/sampleFiles';
import { adminFirestore } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createGroupWithPost } from '../feed/feedHelpers';
import {
  createGeotaggedPhoto,
  openComposer,
  readStoredAttachments,
  readStoredObject,
} from './mediaFixtures';
import { attachFiles, getDraftAttachments } from './mediaHelpers';

const GPS_DIRECTORY_TAG = Buffer.from([0x25, 0x88]);

test('a photo or video attached as a file keeps its size and loses its location', async ({
  openApp,
}) => {
  const { admin, group } = await createGroupWithPost();
  const [jpegFile, videoFile] = await Promise.all([createGeotaggedPhoto(), readVideoFile()]);
  const pngBuffer = await sharp(jpegFile.buffer)
    .autoOrient()
    .resize(100)
    .keepExif()
    .png()
    .toBuffer();
  const pngFile = { name: 'Map.png', mimeType: 'image/png', buffer: pngBuffer };

  const page = await openApp(admin);
  await openComposer(page, group.name);
  await attachFiles(page, 'Choose files', [jpegFile, pngFile, videoFile]);
  await expect(getDraftAttachments(page)).toHaveCount(3);
  await getButton(page, 'Send').click();
  const attachments = await readStoredAttachments(
    adminFirestore.collection('posts').where('authorId', '==', admin.id),
  );

  for (const [index, { name, buffer }] of [jpegFile, pngFile].entries()) {
    const original = await sharp(buffer).metadata();
    const stored = await sharp(await readStoredObject(attachments[index]?.url)).metadata();
    expect(attachments[index]).toMatchObject({ kind: 'file', fileName: name });
    expect(stored).toMatchObject({ format: original.format, autoOrient: original.autoOrient });
    expect(original.exif?.includes(GPS_DIRECTORY_TAG)).toBe(true);
    expect(stored.exif?.includes(GPS_DIRECTORY_TAG)).toBeFalsy();
  }
  const storedVideo = await readStoredObject(attachments[2]?.url);
  expect(storedVideo).toHaveLength(videoFile.buffer.length);
  expect(storedVideo.includes('+12.3456')).toBe(false);
});
