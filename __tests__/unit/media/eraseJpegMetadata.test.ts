import { range } from 'es-toolkit';
import sharp from 'sharp';
import { createMemoryFile } from '../../../dev/media/createMemoryFile';
import { eraseImageMetadata } from '../../../src/services/media/image/eraseImageMetadata';

const LOCATION = '+12.3456';
const START_OF_IMAGE = Buffer.from('ffd8', 'hex');
const END_OF_IMAGE = Buffer.from('ffd9', 'hex');

function buildSegment(marker: number, payload: string): Buffer {
  return Buffer.concat([Buffer.of(0xff, marker, 0, payload.length + 2), Buffer.from(payload)]);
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
  const image = Buffer.concat([START_OF_IMAGE, buildSegment(0xda, 'header'), scan, END_OF_IMAGE]);
  const bytes = Buffer.concat([image, Buffer.from(LOCATION)]);
  const file = createMemoryFile(bytes);
  const readBytes = jest.spyOn(file, 'readBytes');

  eraseImageMetadata(file);

  expect(bytes.equals(Buffer.concat([image], bytes.length))).toBe(true);
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(65_536);
});

test('rejects data outside a segment', () => {
  const comment = buildSegment(0xfe, 'comment');
  const bytes = Buffer.concat([START_OF_IMAGE, comment, Buffer.from(LOCATION), END_OF_IMAGE]);
  expect(() => eraseImageMetadata(createMemoryFile(bytes))).toThrow('unsupported_photo');
});
