import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { createMemoryFile } from '../../../dev/media/createMemoryFile';
import { eraseImageMetadata } from '../../../src/services/media/image/eraseImageMetadata';
import { readAnimationInfo } from '../../../src/services/media/image/readAnimationInfo';
import { addGifExtension, createAnimation } from '../../builders/animation';

const LOCATION = '+12.3456-045.6789/';

const readMime = (bytes: Buffer) => readAnimationInfo(createMemoryFile(bytes))?.mime;
const decodeFrames = (bytes: Buffer) => sharp(bytes, { animated: true }).raw().toBuffer();

it.each(['gif', 'webp'] as const)(
  'distinguishes an animated %s from a still one',
  async (format) => {
    const animation = await createAnimation(format);
    expect(readMime(animation)).toBe(`image/${format}`);
    expect(readMime(await sharp(animation).toBuffer())).toBeUndefined();
  },
);

it('recognizes an animated PNG by its control chunk', async () => {
  const png = await sharp(await createAnimation('gif'))
    .png()
    .toBuffer();
  const headerEnd = 33;
  const chunk = Buffer.concat([Buffer.of(0, 0, 0, 8), Buffer.from('acTL'), Buffer.alloc(12)]);
  expect(readMime(png)).toBeUndefined();
  expect(
    readMime(Buffer.concat([png.subarray(0, headerEnd), chunk, png.subarray(headerEnd)])),
  ).toBe('image/png');
});

it('recognizes an animated GIF without a trailer', async () => {
  expect(readMime((await createAnimation('gif')).subarray(0, -1))).toBe('image/gif');
});

it.each([
  ['a comment', (gif: Buffer) => addGifExtension(gif, 0xfe, 'Taken at', LOCATION)],
  ['XMP', (gif: Buffer) => addGifExtension(gif, 0xff, 'XMP DataXMP', LOCATION)],
  ['data after the trailer', (gif: Buffer) => Buffer.concat([gif, Buffer.from(LOCATION)])],
])('erases %s from a GIF and keeps its frames and timing', async (_description, addLocation) => {
  const original = await createAnimation('gif');
  const gif = addLocation(original);
  expect(eraseImageMetadata(createMemoryFile(gif))).toBe(true);
  expect(gif.includes(LOCATION)).toBe(false);
  expect(await sharp(gif).metadata()).toMatchObject({ pages: 2, loop: 0, delay: [200, 200] });
  expect(await decodeFrames(gif)).toEqual(await decodeFrames(original));
});

it('reads a GIF in large blocks, because each read is a native call', async () => {
  const raw = { width: 600, height: 600, channels: 1 } as const;
  const gif = await sharp(randomBytes(raw.width * raw.height), { raw })
    .gif({ effort: 1 })
    .toBuffer();
  const file = createMemoryFile(gif);
  const readBytes = jest.spyOn(file, 'readBytes');
  expect(eraseImageMetadata(file)).toBe(true);
  expect(readBytes.mock.calls.length).toBeLessThan(20);
});

it('cleans a corrupted GIF, or leaves it unchanged for re-encoding', async () => {
  const original = addGifExtension(await createAnimation('gif'), 0xfe, LOCATION);
  const corruption = fc.tuple(
    fc.integer({ min: 'GIF8'.length, max: original.length - 1 }),
    fc.nat(255),
  );
  const property = fc.property(fc.array(corruption, { maxLength: 4 }), (corruptions) => {
    const corrupted = Buffer.from(original);
    corruptions.forEach(([offset, value]) => corrupted.writeUInt8(value, offset));
    const result = Buffer.from(corrupted);
    const isErased = eraseImageMetadata(createMemoryFile(result));
    expect(isErased || (result.equals(corrupted) && readMime(result) === undefined)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
