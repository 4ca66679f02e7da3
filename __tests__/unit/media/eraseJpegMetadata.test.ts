import { range } from 'es-toolkit';
import sharp from 'sharp';
import { createMemoryFile } from '../../../dev/media/createMemoryFile';
import { eraseImageMetadata } from '../../../src/services/media/image/eraseImageMetadata';

const LOCATION = '+12.3456';
const START_OF_IMAGE = Buffer.from('ffd8', 'hex');
const END_OF_IMAGE = Buffer.from('ffd9', 'hex');
const TIFF_SIGNATURE = '4d4d002a';
const ORIENTATION_ENTRY = '011200030000000100060000';

function buildSegment(marker: number, payload: string, length = payload.length + 2): Buffer {
  return Buffer.concat([Buffer.of(0xff, marker, 0, length), Buffer.from(payload, 'latin1')]);
}

function buildExifSegment(hex: string, suffix = LOCATION): Buffer {
  return buildSegment(0xe1, `Exif\0\0${Buffer.from(hex, 'hex').toString('latin1')}${suffix}`);
}

/** Inserts `parts` after the start marker. */
async function createJpeg(...parts: Buffer[]): Promise<Buffer> {
  const image = await sharp('assets/images/icon.png').resize(32).jpeg().toBuffer();
  return Buffer.concat([START_OF_IMAGE, ...parts, image.subarray(START_OF_IMAGE.length)]);
}

test('erases the segments between the scans of a progressive JPEG', async () => {
  const original = await sharp('assets/images/icon.png').jpeg({ progressive: true }).toBuffer();
  const lastScanOffset = original.lastIndexOf(Buffer.of(0xff, 0xda));
  const bytes = Buffer.concat([
    original.subarray(0, lastScanOffset),
    ...[...range(0xe0, 0xf0), 0xfe].map((marker) => buildSegment(marker, LOCATION)),
    Buffer.of(0xff, 0xff),
    buildSegment(0xfe, ''),
    original.subarray(lastScanOffset),
  ]);

  expect(eraseImageMetadata(createMemoryFile(bytes))).toBe(true);

  expect(bytes.includes(LOCATION)).toBe(false);
  const pixels = await sharp(bytes).raw().toBuffer();
  expect(pixels.equals(await sharp(original).raw().toBuffer())).toBe(true);
});

test('keeps the colour profile and the colour transform', async () => {
  const original = await sharp('assets/images/notification-icon.png')
    .toColourspace('cmyk')
    .withIccProfile('cmyk')
    .jpeg()
    .toBuffer();
  const bytes = Buffer.from(original);
  expect(eraseImageMetadata(createMemoryFile(bytes))).toBe(true);
  expect([bytes.includes('ICC_PROFILE'), bytes.includes('Adobe')]).toEqual([true, true]);
  expect(bytes.equals(original)).toBe(true);
});

test.each(range(65_533, 65_538))('reads a scan of %i bytes in blocks of 64 KiB', (sizeBytes) => {
  const stuffingAndRestartMarkers = Buffer.from('ff00ffd0ffffd7', 'hex');
  const scan = Buffer.concat([stuffingAndRestartMarkers], sizeBytes);
  const headers = [buildSegment(0xc0, 'frame'), buildSegment(0xda, 'scan')];
  const image = Buffer.concat([START_OF_IMAGE, ...headers, scan, END_OF_IMAGE]);
  const bytes = Buffer.concat([image, Buffer.from(LOCATION)]);
  const file = createMemoryFile(bytes);
  const readBytes = jest.spyOn(file, 'readBytes');

  eraseImageMetadata(file);

  expect(bytes.equals(Buffer.concat([image], bytes.length))).toBe(true);
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(65_536);
});

test.each([
  [
    'stray bytes',
    [buildSegment(0xe0, 'JFIF\0\x01\x01\0\0\x01\0\x01\0\0'), Buffer.from(LOCATION)],
    1,
  ],
  ['a segment length that omits its own size', [buildSegment(0xfe, LOCATION, 8)], 1],
  ['an empty EXIF block', [buildExifSegment('', '')], 1],
  ['an EXIF block without a TIFF header', [buildExifSegment('')], 1],
  ['a truncated TIFF header', [buildExifSegment(TIFF_SIGNATURE, '')], 1],
  ['an EXIF directory offset of 0', [buildExifSegment(`${TIFF_SIGNATURE}00000000`)], 1],
  ['an EXIF directory outside its segment', [buildExifSegment(`${TIFF_SIGNATURE}00000100`)], 1],
  [
    'too many EXIF entries',
    [buildExifSegment(`${TIFF_SIGNATURE}000000080009${ORIENTATION_ENTRY}`)],
    6,
  ],
  [
    'no offset after the EXIF entries',
    [buildExifSegment(`${TIFF_SIGNATURE}000000080001${ORIENTATION_ENTRY}`, '')],
    6,
  ],
])('cleans a JPEG with %s in place', async (_description, parts, expectedOrientation) => {
  const bytes = await createJpeg(...parts, buildSegment(0xe1, LOCATION));

  expect(eraseImageMetadata(createMemoryFile(bytes))).toBe(true);

  expect(bytes.includes(LOCATION)).toBe(false);
  expect((await sharp(bytes).metadata()).orientation ?? 1).toBe(expectedOrientation);
  const expectedPixels = await sharp(await createJpeg())
    .raw()
    .toBuffer();
  expect(await sharp(bytes).raw().toBuffer()).toEqual(expectedPixels);
});

test.each([
  ['a long gap', [Buffer.alloc(65), buildSegment(0xc4, LOCATION)]],
  ['a scan marker after a short EXIF length', [buildSegment(0xda, LOCATION)]],
  ['the start of a thumbnail after a short EXIF length', [START_OF_IMAGE]],
  ['the end of a thumbnail after a short EXIF length', [END_OF_IMAGE]],
  [
    'a length that covers the next segment',
    [buildSegment(0xe0, 'JFIF\0', 19), buildSegment(0xfe, `${LOCATION} N`)],
  ],
])('leaves a JPEG with %s unchanged for the decoder', async (_description, parts) => {
  const original = await createJpeg(buildExifSegment(''), ...parts);
  const bytes = Buffer.from(original);
  expect(eraseImageMetadata(createMemoryFile(bytes))).toBe(false);
  expect(bytes).toEqual(original);
});

test('keeps a colour transform of any version, and no comment that resembles one', async () => {
  const transform = buildSegment(0xee, 'Adobe\x64\0\0\0\0\0\x01');
  const bytes = await createJpeg(transform, buildSegment(0xfe, `Adobe\0${LOCATION}`));
  eraseImageMetadata(createMemoryFile(bytes));
  expect([bytes.includes(transform), bytes.includes(LOCATION)]).toEqual([true, false]);
});
