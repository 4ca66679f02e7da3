import { readAscii, zeroRange, type RandomAccessFile } from '../randomAccessFile';
import { sliceImageFile } from './sliceImageFile';
import { openTiffFile, readDirectory, TIFF_HEADER_SIZE, writeDirectory } from './tiffDirectories';

/** Precedes the EXIF data of a JPEG. Some encoders keep it in a PNG or WebP. */
export const EXIF_PREFIX = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;

/** Zeroes all of an EXIF `block`, its thumbnail included, except the orientation. */
export function eraseExifMetadata(block: RandomAccessFile): void {
  const hasPrefix = readAscii(block, 0, EXIF_PREFIX.length) === EXIF_PREFIX;
  const file = openTiffFile(sliceImageFile(block, hasPrefix ? EXIF_PREFIX.length : 0));
  const start = file.firstDirectoryOffset;
  const { entries, sizeBytes } = readDirectory(file, start);
  const orientationEntries = entries.filter(({ tag }) => tag === ORIENTATION_TAG);
  writeDirectory(file, start, { entries: orientationEntries, sizeBytes, nextOffset: 0 });
  zeroRange(file, TIFF_HEADER_SIZE, start);
  zeroRange(file, start + sizeBytes, file.sizeBytes);
}
