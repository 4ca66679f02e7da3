import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { createMemoryFile } from '../../../dev/media/createMemoryFile';
import { eraseImageMetadata } from '../../../src/services/media/image/eraseImageMetadata';

const FORMATS = ['jpeg', 'avif', 'png', 'webp', 'tiff'] as const;
const EXIF_LOCATION = 'Lakeside';
const XMP_LOCATION = '12,34.56N';

function createFrame(background: string): Promise<Buffer> {
  return sharp({ create: { width: 7, height: 5, channels: 4, background } })
    .png()
    .toBuffer();
}

/** Has transparency and two pages or frames where `format` does. sharp writes no EXIF into a TIFF. */
async function createImage(format: (typeof FORMATS)[number]): Promise<Buffer> {
  const frames = await Promise.all(['#ff000080', '#0000ff'].map(createFrame));
  return sharp(frames, { join: { animated: true } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSMapDatum: EXIF_LOCATION } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/" GPSLatitude="${XMP_LOCATION}"/>`)
    .toFormat(format, format === 'tiff' ? { compression: 'lzw' } : {})
    .toBuffer();
}

async function decodeImage(bytes: Buffer) {
  const image = sharp(bytes, { pages: -1 });
  const { format, pages, orientation, hasAlpha } = await image.metadata();
  return { format, pages, orientation, hasAlpha, pixels: await image.raw().toBuffer() };
}

test.each([
  ['jpeg', { hasAlpha: false }, [EXIF_LOCATION, XMP_LOCATION]],
  // The decoder applies the rotation of an AVIF to its pixels.
  ['avif', { format: 'heif', pages: 1, orientation: undefined }, [EXIF_LOCATION, XMP_LOCATION]],
  ['png', {}, [EXIF_LOCATION]],
  ['webp', { pages: 2 }, [EXIF_LOCATION, XMP_LOCATION]],
  ['tiff', { pages: 2 }, [XMP_LOCATION]],
] as const)(
  'erases the location of a %s and keeps its image',
  async (format, expected, locations) => {
    const original = await createImage(format);
    const result = Buffer.from(original);

    expect(eraseImageMetadata(createMemoryFile(result))).toBe(true);

    expect(locations.filter((location) => original.includes(location))).toEqual(locations);
    expect(locations.filter((location) => result.includes(location))).toEqual([]);
    expect((await sharp(original).metadata()).xmp).toBeDefined();
    expect((await sharp(result).metadata()).xmp).toBeUndefined();
    const { pixels } = await decodeImage(original);
    expect(await decodeImage(result)).toEqual({
      format,
      orientation: 6,
      hasAlpha: true,
      pixels,
      ...expected,
    });
  },
);

test.each(['jpeg', 'png', 'webp'] as const)(
  'erases the data after the end of a %s',
  async (format) => {
    const bytes = Buffer.concat([await createImage(format), Buffer.from('trailer')]);
    eraseImageMetadata(createMemoryFile(bytes));
    expect(bytes.includes('trailer')).toBe(false);
  },
);

test.each(['jpeg', 'png', 'webp'] as const)(
  'erases the EXIF description of a %s',
  async (format) => {
    const bytes = await sharp(await createFrame('red'))
      .withExif({ IFD0: { ImageDescription: EXIF_LOCATION } })
      .toFormat(format)
      .toBuffer();
    expect(bytes.includes(EXIF_LOCATION)).toBe(true);
    eraseImageMetadata(createMemoryFile(bytes));
    expect(bytes.includes(EXIF_LOCATION)).toBe(false);
  },
);

test('erases the GPS directory of a big-endian TIFF', () => {
  const header = '4d4d002a00000008';
  const orientationEntry = '011200030000000100060000';
  const gpsDirectory = '0001' + '00020005000000010000003800000000' + '0000000c00000001';
  const bytes = Buffer.from(
    `${header}0002${orientationEntry}88250004000000010000002600000000${gpsDirectory}`,
    'hex',
  );

  eraseImageMetadata(createMemoryFile(bytes));

  expect(bytes.toString('hex')).toBe(`${header}0001${orientationEntry}`.padEnd(128, '0'));
});

test('gives every chunk of a PNG a valid CRC', async () => {
  const bytes = await createImage('png');
  eraseImageMetadata(createMemoryFile(bytes));
  for (let offset = 8; offset < bytes.length; offset += 12 + bytes.readUint32BE(offset)) {
    const crcOffset = offset + 8 + bytes.readUint32BE(offset);
    expect(bytes.readUint32BE(crcOffset)).toBe(crc32(bytes.subarray(offset + 4, crcOffset)));
  }
});

test('leaves another format unchanged', () => {
  const original = Buffer.from('BM, the signature of a bitmap');
  const result = Buffer.from(original);
  expect(eraseImageMetadata(createMemoryFile(result))).toBe(false);
  expect(result).toEqual(original);
});

test.each(FORMATS)('is idempotent for a %s, because an upload may be retried', async (format) => {
  const firstResult = await createImage(format);
  eraseImageMetadata(createMemoryFile(firstResult));
  const secondResult = Buffer.from(firstResult);
  eraseImageMetadata(createMemoryFile(secondResult));
  expect(secondResult).toEqual(firstResult);
});

test.each(FORMATS)('completes a %s whose cleaning failed at any write', async (format) => {
  const original = await createImage(format);
  const expected = Buffer.from(original);
  const expectedFile = createMemoryFile(expected);
  const { mock } = jest.spyOn(expectedFile, 'writeBytes');
  eraseImageMetadata(expectedFile);

  for (const failingIndex of mock.calls.keys()) {
    const bytes = Buffer.from(original);
    const file = createMemoryFile(bytes);
    const writeBytes = jest.fn(file.writeBytes).mockImplementation((offset, content) => {
      if (writeBytes.mock.calls.length > failingIndex) throw new Error('disk full');
      file.writeBytes(offset, content);
    });
    expect(() => eraseImageMetadata({ ...file, writeBytes })).toThrow('disk full');
    expect(eraseImageMetadata(file)).toBe(true);
    expect(bytes).toEqual(expected);
  }
});

test.each(['jpeg', 'avif'] as const)(
  'cleans a corrupt %s or leaves it unchanged',
  async (format) => {
    const original = await createImage(format);
    const isHandled = (offset: number, byte: number) => {
      const corrupt = Buffer.from(original).fill(byte, offset, offset + 1);
      const bytes = Buffer.from(corrupt);
      return eraseImageMetadata(createMemoryFile(bytes))
        ? !bytes.includes(EXIF_LOCATION) && !bytes.includes(XMP_LOCATION)
        : bytes.equals(corrupt);
    };
    const failingOffsets = [...original.keys()].filter(
      (offset) => ![0, 1, 0x40, 0xda, 0xff].every((byte) => isHandled(offset, byte)),
    );
    expect(failingOffsets).toEqual([]);
  },
);

test.each(['png', 'webp', 'tiff'] as const)(
  'throws only unsupported_photo for a corrupt %s',
  async (format) => {
    const original = await createImage(format);
    const offsetArbitrary = fc.nat(original.length - 1);
    fc.assert(
      fc.property(offsetArbitrary, offsetArbitrary, fc.nat(255), (sizeBytes, offset, byte) => {
        const bytes = Buffer.from(original).fill(byte, offset, offset + 1);
        for (const content of [bytes.subarray(0, sizeBytes), bytes]) {
          const [error] = attempt(() => eraseImageMetadata(createMemoryFile(content)));
          if (error !== null) expect(error).toMatchObject({ code: 'unsupported_photo' });
        }
      }),
      { seed: 1 },
    );
  },
);
