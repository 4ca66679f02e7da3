import { DomainError } from '@clubroom/domain';
import { attempt, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { createMemoryFile } from '../../../dev/media/createMemoryFile';
import { readVideoFile } from '../../../dev/media/samples/sampleFiles';
import { eraseVideoMetadata } from '../../../src/services/media/video/eraseVideoMetadata';
import { buildBox, encodeParts } from '../../builders/mp4Box';

const LOCATION = '+12.3456-045.6789/';
const FRAME = 'video sample';

function buildTrack(handler: string, sampleTables: Buffer[] = [], ...children: Buffer[]) {
  const media = buildBox(
    'mdia',
    buildBox('hdlr', 0, 0, handler),
    buildBox('minf', buildBox('stbl', ...sampleTables)),
  );
  return buildBox('trak', buildBox('tkhd', 'rotation matrix'), media, ...children);
}

function eraseMetadata(video: Buffer) {
  const result = Buffer.from(video);
  eraseVideoMetadata(createMemoryFile(result));
  return result;
}

const FILE_TYPE = buildBox('ftyp', 'isom', 0);
const VIDEO_TRACK = buildTrack('vide');

/** Interleaves two metadata samples, a frame, and a third metadata sample. */
function buildTimedMetadataVideo(
  offsetTable: 'stco' | 'co64',
  hasUniformSize: boolean,
  handler = 'meta',
) {
  const size = LOCATION.length;
  const firstOffset = FILE_TYPE.length + 8;
  const offsets = [firstOffset, firstOffset + 2 * size + FRAME.length];
  const track = buildTrack(handler, [
    buildBox('stsc', 0, 2, ...[1, 2, 1], ...[2, 1, 1]),
    hasUniformSize ? buildBox('stsz', 0, size, 3) : buildBox('stsz', 0, 0, 3, size, size, size),
    buildBox(
      offsetTable,
      0,
      2,
      ...offsets.flatMap((offset) => (offsetTable === 'co64' ? [0, offset] : offset)),
    ),
  ]);
  return encodeParts(
    FILE_TYPE,
    buildBox('mdat', LOCATION, LOCATION, FRAME, LOCATION),
    buildBox('moov', VIDEO_TRACK, track),
  );
}

it.each([
  [
    'Android’s user data',
    buildBox('moov', buildBox('udta', buildBox('©xyz', LOCATION)), VIDEO_TRACK),
  ],
  [
    'Apple’s metadata',
    buildBox('moov', VIDEO_TRACK, buildBox('meta', buildBox('ilst', LOCATION)), 0),
  ],
  [
    'a track’s user data',
    buildBox('moov', VIDEO_TRACK, buildTrack('soun', [], buildBox('udta', LOCATION))),
  ],
  ['XMP', encodeParts(buildBox('moov', VIDEO_TRACK), buildBox('uuid', LOCATION))],
  ['a discarded header', encodeParts(buildBox('free', LOCATION), buildBox('moov', VIDEO_TRACK))],
  [
    'a trailer with a 64-bit size',
    encodeParts(buildBox('moov', VIDEO_TRACK), 1, 'sefd', 0, 16 + LOCATION.length, LOCATION),
  ],
  ['a trailer without a size', encodeParts(buildBox('moov', VIDEO_TRACK), 0, 'gps ', LOCATION)],
])('erases a location in %s without changing an offset', (_description, boxes) => {
  const video = encodeParts(FILE_TYPE, buildBox('mdat', FRAME), boxes);
  const result = eraseMetadata(video);
  expect(result.includes(LOCATION)).toBe(false);
  expect(result.indexOf(FRAME)).toBe(video.indexOf(FRAME));
  expect(result.indexOf(VIDEO_TRACK)).toBe(video.indexOf(VIDEO_TRACK));
  expect(eraseMetadata(result)).toEqual(result);
});

it.each([
  ['stco', false],
  ['co64', true],
] as const)('erases the samples of a GPS track with %s offsets', (offsetTable, hasUniformSize) => {
  const result = eraseMetadata(buildTimedMetadataVideo(offsetTable, hasUniformSize));
  const zeroes = Buffer.alloc(LOCATION.length);
  expect(result.includes(buildBox('mdat', zeroes, zeroes, FRAME, zeroes))).toBe(true);
  expect(result.includes(VIDEO_TRACK)).toBe(true);
  expect(result.includes('meta')).toBe(false);
});

it.each(['sbtl', 'text', 'subt', 'clcp', 'data'])(
  'erases the coordinates in a track with handler %s',
  (handler) => {
    const result = eraseMetadata(buildTimedMetadataVideo('stco', false, handler));
    expect([result.includes(LOCATION), result.includes(handler)]).toEqual([false, false]);
    expect([result.includes(FRAME), result.includes(VIDEO_TRACK)]).toEqual([true, true]);
  },
);

it('changes only the metadata of an encoder’s file', async () => {
  const { buffer } = await readVideoFile();
  const result = eraseMetadata(buffer);
  expect([buffer.includes(LOCATION), result.includes(LOCATION)]).toEqual([true, false]);
  const samplesOffset = buffer.indexOf('mdat');
  expect(result.subarray(samplesOffset).equals(buffer.subarray(samplesOffset))).toBe(true);
});

it('reads less than 1 KB of a 100 MB video', () => {
  const video = encodeParts(
    buildBox('mdat', Buffer.alloc(100_000_000)),
    buildBox('moov', VIDEO_TRACK, buildBox('udta', LOCATION)),
  );
  const file = createMemoryFile(video);
  const readBytes = jest.spyOn(file, 'readBytes');
  eraseVideoMetadata(file);
  expect(sumBy(readBytes.mock.calls, ([, length]) => length)).toBeLessThan(1000);
  expect(video.includes(LOCATION)).toBe(false);
});

it.each([
  ['WebM', encodeParts(0x1a45dfa3, 'webm', LOCATION)],
  ['a file without a header', encodeParts(FILE_TYPE, buildBox('mdat', FRAME))],
  ['a truncated file', buildBox('moov', VIDEO_TRACK).subarray(0, -1)],
  ['a fragmented GPS track', buildBox('moov', buildTrack('camm'), buildBox('mvex'))],
])('rejects %s', (_description, video) => {
  expect(() => eraseMetadata(video)).toThrow('unsupported_video');
});

it('cleans a corrupted file or rejects it as unsupported', () => {
  const original = buildTimedMetadataVideo('stco', false);
  const corruption = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
  const property = fc.property(fc.array(corruption, { maxLength: 4 }), (corruptions) => {
    const video = Buffer.from(original);
    corruptions.forEach(([offset, value]) => video.writeUInt8(value, offset));
    const [error] = attempt(() => eraseMetadata(video));
    expect(error === null || error instanceof DomainError).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
