import { BINARY_MIME, DomainError } from '@clubroom/domain';
import { readAscii, type RandomAccessFile } from '../randomAccessFile';
import { eraseHeifMetadata } from './eraseHeifMetadata';
import { eraseJpegMetadata } from './eraseJpegMetadata';
import { erasePngMetadata } from './erasePngMetadata';
import { eraseTiffMetadata } from './eraseTiffMetadata';
import { eraseWebpMetadata } from './eraseWebpMetadata';
import { eraseGifMetadata } from './gifBlocks';
import { sliceImageFile } from './sliceImageFile';

const SIGNATURE_SIZE = 12;
const HEIF_SIGNATURE_PATTERN = /^\0[^]{3}ftyp/;
/** A format with `canReencode` is parsed completely before the first write. */
const FORMATS = [
  { signaturePattern: /^\xff\xd8/, eraseMetadata: eraseJpegMetadata, canReencode: true },
  { signaturePattern: HEIF_SIGNATURE_PATTERN, eraseMetadata: eraseHeifMetadata, canReencode: true },
  { signaturePattern: /^GIF8/, eraseMetadata: eraseGifMetadata, canReencode: true },
  { signaturePattern: /^\x89PNG/, eraseMetadata: erasePngMetadata },
  { signaturePattern: /^RIFF[^]{4}WEBP/, eraseMetadata: eraseWebpMetadata },
  { signaturePattern: /^(II|MM)/, eraseMetadata: eraseTiffMetadata },
];

/**
 * Erases the location metadata of `file` in place if it has one of `FORMATS`, which keeps
 * its pixels, pages and transparency. Returns false, with `file` unchanged, if it must be re-encoded
 * instead. Throws `unsupported_photo` for a malformed PNG, WebP or TIFF, which could lose pages then.
 */
export function eraseImageMetadata(file: RandomAccessFile, mime = BINARY_MIME): boolean {
  const image = sliceImageFile(file, 0);
  const signature = readAscii(image, 0, SIGNATURE_SIZE);
  const format = FORMATS.find(({ signaturePattern }) => signaturePattern.test(signature));
  // A renamed file, or the source of a converted attachment, must become the JPEG that it is sent as.
  const isMislabelled = mime === 'image/jpeg' && HEIF_SIGNATURE_PATTERN.test(signature);
  if (!format || isMislabelled) return false;
  try {
    format.eraseMetadata(image);
    return true;
  } catch (error) {
    if (format.canReencode && error instanceof DomainError) return false;
    throw error;
  }
}
