import { readAscii, zeroRange, type RandomAccessFile } from '../randomAccessFile';
import { sliceImageFile } from './sliceImageFile';
import {
  listEntries,
  OFFSET_SIZE,
  openTiffFile,
  TIFF_HEADER_SIZE,
  type TiffFile,
} from './tiffDirectories';

/** Precedes the EXIF data of a JPEG. Some encoders keep it in a PNG or WebP. */
export const EXIF_PREFIX = 'Exif\0\0';
const TIFF_HEADER_PATTERN = /^(II\*\0|MM\0\*)[^]{4}/;
const ORIENTATION_TAG = 0x0112;

/** Returns a TIFF header and a directory with only the orientation entry of `file`, if it has one. */
function encodeOrientation(file: TiffFile): Uint8Array {
  const entry = listEntries(file, file.firstDirectoryOffset).find(
    ({ tag }) => tag === ORIENTATION_TAG,
  );
  const bytes = Uint8Array.of(
    ...file.readBytes(0, TIFF_HEADER_SIZE),
    0,
    0,
    ...(entry?.bytes ?? []),
  );
  const view = new DataView(bytes.buffer);
  view.setUint32(TIFF_HEADER_SIZE - OFFSET_SIZE, TIFF_HEADER_SIZE, file.isLittleEndian);
  view.setUint16(TIFF_HEADER_SIZE, entry ? 1 : 0, file.isLittleEndian);
  return bytes.slice(0, file.sizeBytes);
}

/** Zeroes all of an EXIF `block` except the orientation. It may be empty, truncated or corrupt. */
export function eraseExifMetadata(block: RandomAccessFile): void {
  const header = readAscii(
    block,
    0,
    Math.min(EXIF_PREFIX.length + TIFF_HEADER_SIZE, block.sizeBytes),
  );
  let offset = header.startsWith(EXIF_PREFIX) ? EXIF_PREFIX.length : 0;
  if (TIFF_HEADER_PATTERN.test(header.slice(offset))) {
    const bytes = encodeOrientation(openTiffFile(sliceImageFile(block, offset)));
    block.writeBytes(offset, bytes);
    offset += bytes.length;
  }
  zeroRange(block, offset, block.sizeBytes);
}
