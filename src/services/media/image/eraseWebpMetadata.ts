import {
  getFourCharacterCode,
  readView,
  writeAscii,
  zeroRange,
  type RandomAccessFile,
} from '../randomAccessFile';
import { eraseExifMetadata } from './eraseExifMetadata';
import { sliceImageFile } from './sliceImageFile';

const FILE_HEADER_SIZE = 12;
const HEADER_SIZE = 8;
const SIZE_OFFSET = 4;
const XMP_FLAG = 0x04;
const DISPLAY_TYPES = new Set(['VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP']);

/** Cleans the EXIF chunk, and zeroes XMP, unknown chunks and any data after the image. */
export function eraseWebpMetadata(file: RandomAccessFile): void {
  const imageEnd = HEADER_SIZE + readView(file, 0, HEADER_SIZE).getUint32(SIZE_OFFSET, true);
  let offset = FILE_HEADER_SIZE;
  while (offset < imageEnd) {
    const header = readView(file, offset, offset + HEADER_SIZE);
    const type = getFourCharacterCode(header, 0);
    const payload = sliceImageFile(file, offset + HEADER_SIZE, header.getUint32(SIZE_OFFSET, true));
    if (type === 'VP8X') {
      payload.writeBytes(
        0,
        payload.readBytes(0, 1).map((flags) => flags & ~XMP_FLAG),
      );
    } else if (type === 'EXIF') {
      eraseExifMetadata(payload);
    } else if (!DISPLAY_TYPES.has(type)) {
      writeAscii(file, offset, 'JUNK');
      zeroRange(payload, 0, payload.sizeBytes);
    }
    offset += HEADER_SIZE + payload.sizeBytes + (payload.sizeBytes % 2);
  }
  zeroRange(file, offset, file.sizeBytes);
}
