import { zeroRange, type RandomAccessFile } from '../randomAccessFile';
import { eraseExifMetadata } from './eraseExifMetadata';
import { HEADER_SIZE, listSegments, MARKER, MARKER_PREFIX, MARKER_SIZE } from './jpegSegments';
import { sliceImageFile } from './sliceImageFile';

/**
 * Cleans the EXIF segment, and zeroes XMP, IPTC, comments, unknown segments and any data after the
 * image, where phones append further images and a video, each with metadata of its own.
 */
export function eraseJpegMetadata(file: RandomAccessFile): void {
  let offset = MARKER_SIZE;
  for (const { kind, start, end } of listSegments(file)) {
    // Stray bytes become fill bytes, which the standard allows before any marker.
    if (start > offset) file.writeBytes(offset, new Uint8Array(start - offset).fill(MARKER_PREFIX));
    const payloadStart = start + HEADER_SIZE;
    if (kind === 'exif') {
      eraseExifMetadata(sliceImageFile(file, payloadStart, end - payloadStart));
    } else if (kind === 'metadata') {
      file.writeBytes(start, Uint8Array.of(MARKER_PREFIX, MARKER.COM));
      zeroRange(file, payloadStart, end);
    }
    offset = end;
  }
  zeroRange(file, offset, file.sizeBytes);
}
