import { parseMediaUrl, type Attachment } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import type { Query } from 'firebase-admin/firestore';
import sharp from 'sharp';
import type { SampleFile } from '../../../dev/media/samples/sampleFiles';
import { createSvg, drawRect } from '../../../dev/media/samples/svgShapes';
import { getButton } from '../../support/browser';
import { readObject } from '../../support/devServer';
import { waitUntil } from '../../support/waitUntil';

export const UPLOAD_FAILURE_PATTERN = /status of 503.*media\/objects/;

export const HTML_FILE: SampleFile = {
  name: 'Route notes.html',
  mimeType: 'text/html',
  buffer: Buffer.from('<h1>Rendered heading</h1>'),
};

/** Creates a 2400 × 1200 JPEG with GPS and orientation 6. Upright, it is red above blue. */
export async function createGeotaggedPhoto(): Promise<SampleFile> {
  const shapes = [drawRect(0, 0, 1200, 1200, 'red'), drawRect(1200, 0, 1200, 1200, 'blue')];
  const buffer = await sharp(createSvg(shapes, 2400, 1200))
    .jpeg()
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '12/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '45/1 0/1 0/1',
      },
    })
    .toBuffer();
  return { name: 'IMG_0042.jpeg', mimeType: 'image/jpeg', buffer };
}

export function readStoredObject(url: string | null | undefined) {
  const object = parseMediaUrl(url ?? '');
  if (object === null) throw new Error(`url ${url} is not a media reference`);
  return readObject(object.objectKey);
}

/** Waits for the first document that matches `query` and returns its attachments. */
export async function readStoredAttachments(query: Query) {
  const snapshot = await waitUntil(async () => (await query.limit(1).get()).docs[0] ?? null);
  return snapshot.get('attachments') as Attachment[];
}

export async function openComposer(page: Page, groupName: string) {
  await getButton(page, 'New post').click();
  await page.getByRole('button', { name: 'Choose a group' }).click();
  await page.getByRole('dialog').getByRole('button', { name: groupName }).click();
}

export function waitForPlayback(page: Page) {
  return page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
}
