import { DomainError } from '@clubroom/domain';
import { inRange } from 'es-toolkit/math/inRange';
import { readAscii, readView, type RandomAccessFile } from '../randomAccessFile';
import { EXIF_PREFIX } from './eraseExifMetadata';

/** Offsets are absolute. The `end` of a scan is that of its entropy-coded data. */
interface Segment {
  marker: number;
  kind: 'image' | 'exif' | 'metadata';
  start: number;
  end: number;
}

export const MARKER_PREFIX = 0xff;
export const MARKER = {
  SOF0: 0xc0,
  RST0: 0xd0,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  APP0: 0xe0,
  COM: 0xfe,
};
export const MARKER_SIZE = 2;
export const HEADER_SIZE = 4;
const MAX_SIGNATURE_SIZE = 16;
const READ_BLOCK_SIZE = 64 * 1024;
/** A longer gap may be the rest of a metadata segment, whose data can resemble a marker. */
const MAX_GAP_SIZE = 64;
/** The application segments that define scale and colour: marker, length and identifier. */
const DISPLAY_SIGNATURE_PATTERN = /^\xff(\xe0[^]{2}JFIF\0|\xe2[^]{2}ICC_PROFILE\0|\xee[^]{2}Adobe)/;

/** Returns the offset of the first marker at or after `start` that begins a segment. */
function findMarker(file: RandomAccessFile, start: number): number {
  // Blocks overlap by one byte, because a marker can span two of them.
  for (let offset = start; offset < file.sizeBytes; offset += READ_BLOCK_SIZE - 1) {
    const block = file.readBytes(offset, Math.min(READ_BLOCK_SIZE, file.sizeBytes - offset));
    let index = block.indexOf(MARKER_PREFIX);
    for (; index !== -1; index = block.indexOf(MARKER_PREFIX, index + 1)) {
      const marker = block[index + 1] ?? 0;
      // Stuffed bytes, fill bytes and restart markers begin no segment.
      if (marker === 0 || marker === MARKER_PREFIX) continue;
      if (!inRange(marker, MARKER.RST0, MARKER.SOI)) return offset + index;
    }
  }
  // Without an end marker, only a decoder can distinguish the last scan from appended data.
  throw new DomainError('unsupported_photo', `no JPEG marker after offset ${start}`);
}

function getSegmentKind(marker: number, signature: string): Segment['kind'] {
  if (marker < MARKER.APP0 || DISPLAY_SIGNATURE_PATTERN.test(signature)) return 'image';
  return signature.startsWith(EXIF_PREFIX, HEADER_SIZE) ? 'exif' : 'metadata';
}

function readNextSegment(file: RandomAccessFile, offset: number): Segment {
  const start = findMarker(file, offset);
  const signature = readAscii(file, start, Math.min(MAX_SIGNATURE_SIZE, file.sizeBytes - start));
  const marker = signature.charCodeAt(1);
  if (start - offset > MAX_GAP_SIZE || marker < MARKER.SOF0 || marker === MARKER.SOI) {
    throw new DomainError('unsupported_photo', `no JPEG segment at offset ${offset}`);
  }
  const kind = getSegmentKind(marker, signature);
  if (marker === MARKER.EOI) return { marker, kind, start, end: start + MARKER_SIZE };
  const length = readView(file, start, start + HEADER_SIZE).getUint16(MARKER_SIZE);
  const end = start + Math.max(MARKER_SIZE + length, HEADER_SIZE);
  return { marker, kind, start, end: marker === MARKER.SOS ? findMarker(file, end) : end };
}

/**
 * Lists the segments after the start marker, including the end marker, and skips stray bytes between
 * them. Throws `unsupported_photo` if an `image` segment could contain metadata.
 */
export function listSegments(file: RandomAccessFile): Segment[] {
  let segment = readNextSegment(file, MARKER_SIZE);
  const segments = [segment];
  while (segment.marker !== MARKER.EOI) {
    const { kind, start, end } = segment;
    segment = readNextSegment(file, end);
    segments.push(segment);
    // A gap also results from a length that reaches into the next segment.
    if (kind === 'image' && segment.start > end && findMarker(file, start + MARKER_SIZE) < end) {
      throw new DomainError(
        'unsupported_photo',
        `the segment at offset ${start} contains a marker`,
      );
    }
  }
  const frameMarkers = segments
    .map(({ marker }) => marker)
    .filter((marker) => marker < MARKER.APP0);
  if (frameMarkers.indexOf(MARKER.SOS) < 1) {
    throw new DomainError('unsupported_photo', 'no JPEG scan follows a frame header');
  }
  return segments;
}
