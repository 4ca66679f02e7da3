import { readAscii, type RandomAccessFile } from '../randomAccessFile';
import { eraseHeifMetadata } from './eraseHeifMetadata';
import { eraseJpegMetadata } from './eraseJpegMetadata';
import { erasePngMetadata } from './erasePngMetadata';
import { eraseTiffMetadata } from './eraseTiffMetadata';
import { eraseWebpMetadata } from './eraseWebpMetadata';
import { sliceImageFile } from './sliceImageFile';

const SIGNATURE_SIZE = 12;
const HEIF_SIGNATURE_PATTERN = /^\0[^]{3}ftyp/;
const FORMATS = [
  { signaturePattern: /^\xff\xd8/, eraseMetadata: eraseJpegMetadata },
  { signaturePattern: /^\x89PNG/, eraseMetadata: erasePngMetadata },
  { signaturePattern: /^RIFF[^]{4}WEBP/, eraseMetadata: eraseWebpMetadata },
  { signaturePattern: /^(II|MM)/, eraseMetadata: eraseTiffMetadata },
];

/**
 * Erases the location metadata of a JPEG, HEIC, AVIF, PNG, WebP or TIFF `file` in place, which keeps
 * its pixels, pages and transparency. Returns false for another format. Throws `unsupported_photo`
 * if it is malformed, or `unsupported_video` for a malformed box of the container shared with MP4.
 */
export function eraseImageMetadata(file: RandomAccessFile): boolean {
  const image = sliceImageFile(file, 0);
  const signature = readAscii(image, 0, SIGNATURE_SIZE);
  if (HEIF_SIGNATURE_PATTERN.test(signature)) return eraseHeifMetadata(image);
  const format = FORMATS.find(({ signaturePattern }) => signaturePattern.test(signature));
  format?.eraseMetadata(image);
  return format !== undefined;
}
