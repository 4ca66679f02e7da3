import { DomainError } from '@clubroom/domain';
import { inRange } from 'es-toolkit/math/inRange';
import { readAscii, readView, zeroRange, type RandomAccessFile } from '../randomAccessFile';
import { eraseExifMetadata, EXIF_PREFIX } from './eraseExifMetadata';
import { sliceImageFile } from './sliceImageFile';

const MARKER_PREFIX = 0xff;
const MARKER = { SOF0: 0xc0, RST0: 0xd0, SOI: 0xd8, EOI: 0xd9, SOS: 0xda, APP0: 0xe0, COM: 0xfe };
const MARKER_SIZE = 2;
const HEADER_SIZE = 4;
const MAX_IDENTIFIER_SIZE = 12;
const SCAN_BLOCK_SIZE = 64 * 1024;
/** The application segments that define scale and colour. */
const DISPLAY_IDENTIFIER_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)\0/;

/** Returns the offset of the marker that ends the entropy-coded data at `start`, which has no length. */
function findScanEnd(file: RandomAccessFile, start: number): number {
  // Blocks overlap by one byte, because a marker can span two of them.
  for (let offset = start; offset < file.sizeBytes; offset += SCAN_BLOCK_SIZE - 1) {
    const block = file.readBytes(offset, Math.min(SCAN_BLOCK_SIZE, file.sizeBytes - offset));
    let index = block.indexOf(MARKER_PREFIX);
    for (; index !== -1; index = block.indexOf(MARKER_PREFIX, index + 1)) {
      const marker = block[index + 1] ?? 0;
      // Stuffed bytes, fill bytes and restart markers are part of the scan.
      if (marker === 0 || marker === MARKER_PREFIX) continue;
      if (!inRange(marker, MARKER.RST0, MARKER.SOI)) return offset + index;
    }
  }
  throw new DomainError('unsupported_photo', `the scan at offset ${start} has no end`);
}

function eraseSegment(segment: RandomAccessFile): void {
  const payload = sliceImageFile(segment, HEADER_SIZE);
  if (payload.sizeBytes === 0) return;
  const identifier = readAscii(payload, 0, Math.min(MAX_IDENTIFIER_SIZE, payload.sizeBytes));
  if (identifier.startsWith(EXIF_PREFIX)) {
    eraseExifMetadata(payload);
  } else if (!DISPLAY_IDENTIFIER_PATTERN.test(identifier)) {
    segment.writeBytes(0, Uint8Array.of(MARKER_PREFIX, MARKER.COM));
    zeroRange(payload, 0, payload.sizeBytes);
  }
}

/**
 * Cleans the EXIF segment, and zeroes XMP, IPTC, comments, unknown segments and any data after the
 * image, where phones append further images and a video, each with metadata of its own.
 */
export function eraseJpegMetadata(file: RandomAccessFile): void {
  let offset = MARKER_SIZE;
  for (;;) {
    const [prefix, marker = 0] = file.readBytes(offset, MARKER_SIZE);
    if (prefix !== MARKER_PREFIX || marker < MARKER.SOF0 || marker === MARKER.SOI) {
      throw new DomainError('unsupported_photo', `no JPEG segment at offset ${offset}`);
    }
    if (marker === MARKER.EOI) break;
    if (marker === MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    const length = readView(file, offset, offset + HEADER_SIZE).getUint16(MARKER_SIZE);
    const segment = sliceImageFile(file, offset, Math.max(MARKER_SIZE + length, HEADER_SIZE));
    if (marker >= MARKER.APP0) eraseSegment(segment);
    offset += segment.sizeBytes;
    if (marker === MARKER.SOS) offset = findScanEnd(file, offset);
  }
  zeroRange(file, offset + MARKER_SIZE, file.sizeBytes);
}
