import { createMemoryFile } from '../../../dev/media/createMemoryFile';
import { eraseImageMetadata } from '../../../src/services/media/image/eraseImageMetadata';
import { buildBox } from '../../builders/mp4Box';

const LOCATION = '+12.3456';
const MEDIA_DATA = `${LOCATION}<tile 2>${LOCATION}<tile 1>${LOCATION}`;
const ITEM_DATA = `${LOCATION}<grid>`;

function encodeInteger(value: number, sizeBytes: number): Buffer {
  return Buffer.from(value.toString(16).padStart(sizeBytes * 2, '0'), 'hex');
}

function buildFullBox(type: string, version: number, ...contents: (Buffer | string)[]): Buffer {
  return buildBox(type, Buffer.of(version, 0, 0, 0), ...contents);
}

/** A tiled HEIC. Location version 2 also selects 32-bit item ids and 64-bit offsets. */
function buildHeic({
  locationVersion = 1,
  tileType = 'hvc1',
  gridConstructionMethod = 1,
  tileContent = '<tile 1>',
  metadataContent = LOCATION,
  dataBoxType = 'mdat',
} = {}) {
  const idSize = 2 * locationVersion;
  const offsetSize = 4 * locationVersion;
  const fileType = buildBox('ftyp', 'heic\0\0\0\0mif1');
  const items = [
    { type: tileType, content: tileContent },
    { type: tileType, content: '<tile 2>' },
    { type: 'grid', content: '<grid>' },
    ...['Exif', 'mime', 'uri '].map((type) => ({ type, content: metadataContent })),
  ];
  const entries = items.map(({ type }, index) =>
    buildFullBox('infe', locationVersion + 1, encodeInteger(index + 1, idSize), `\0\0${type}\0`),
  );
  const locations = items.flatMap(({ type, content }, index) => {
    const isGrid = type === 'grid';
    return [
      encodeInteger(index + 1, idSize),
      encodeInteger(isGrid ? gridConstructionMethod : 0, 2),
      encodeInteger(0, 2),
      encodeInteger(isGrid ? 0 : fileType.length + 8, 4),
      encodeInteger(1, 2),
      encodeInteger((isGrid ? ITEM_DATA : MEDIA_DATA).indexOf(content), offsetSize),
      encodeInteger(content.length, 4),
    ];
  });
  const itemCount = encodeInteger(items.length, idSize);
  const fieldSizes = Buffer.of((offsetSize << 4) | 4, 4 << 4);
  const meta = buildFullBox(
    'meta',
    0,
    buildFullBox('iinf', locationVersion - 1, itemCount, ...entries),
    buildFullBox('iloc', locationVersion, fieldSizes, itemCount, ...locations),
    buildBox('iprp', buildBox('ipco', buildBox('irot', '<rotation>'), buildBox('udes', LOCATION))),
    buildBox('idat', ITEM_DATA),
    buildBox('xml ', LOCATION),
  );
  return Buffer.concat([
    fileType,
    buildBox(dataBoxType, MEDIA_DATA),
    meta,
    buildBox('mpvd', LOCATION),
  ]);
}

test.each([
  ['iloc version 1', { locationVersion: 1 }],
  ['iloc version 2', { locationVersion: 2 }],
  ['metadata extents of length 0', { metadataContent: '' }],
])('keeps only the images of a HEIC with %s', (_description, options) => {
  const bytes = buildHeic(options);

  expect(eraseImageMetadata(createMemoryFile(bytes))).toBe(true);

  const text = bytes.toString('latin1');
  expect(text).not.toContain(LOCATION);
  expect(text).not.toMatch(/Exif|mime/);
  for (const content of [MEDIA_DATA, ITEM_DATA, 'irot<rotation>']) {
    expect(text).toContain(content.replaceAll(LOCATION, '\0'.repeat(LOCATION.length)));
  }
});

test.each([
  ['JPEG items, which have metadata of their own', buildHeic({ tileType: 'jpeg' })],
  ['an image sequence', Buffer.concat([buildHeic(), buildBox('moov')])],
  ['an item inside another item', buildHeic({ gridConstructionMethod: 2 })],
  ['an image extent of length 0', buildHeic({ tileContent: '' })],
  ['metadata inside an image extent', buildHeic({ tileContent: MEDIA_DATA })],
  ['images outside a data box', buildHeic({ dataBoxType: 'free' })],
  ['a trailer that is no box', Buffer.concat([buildHeic(), Buffer.from(LOCATION)])],
])('requires re-encoding for a file with %s', (_description, original) => {
  const bytes = Buffer.from(original);
  expect(eraseImageMetadata(createMemoryFile(bytes))).toBe(false);
  expect(bytes).toEqual(original);
});
