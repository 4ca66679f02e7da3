import type { RandomAccessFile } from '../randomAccessFile';
import { erasePngMetadata } from './erasePngMetadata';
import { eraseTiffMetadata } from './eraseTiffMetadata';
import { eraseWebpMetadata } from './eraseWebpMetadata';
import { sliceImageFile } from './sliceImageFile';

const SIGNATURE_SIZE = 12;
const FORMATS = [
  { signaturePattern: /^\x89PNG/, eraseMetadata: erasePngMetadata },
  { signaturePattern: /^RIFF[^]{4}WEBP/, eraseMetadata: eraseWebpMetadata },
  { signaturePattern: /^(II|MM)/, eraseMetadata: eraseTiffMetadata },
];

/**
 * Erases the location metadata of a PNG, WebP or TIFF `file` in place, which keeps its pages, frames
 * and transparency. Returns false for another format. Throws `unsupported_photo` if it is malformed.
 */
export function eraseImageMetadata(file: RandomAccessFile): boolean {
  const image = sliceImageFile(file, 0);
  const signature = String.fromCharCode(...image.readBytes(0, SIGNATURE_SIZE));
  const format = FORMATS.find(({ signaturePattern }) => signaturePattern.test(signature));
  format?.eraseMetadata(image);
  return format !== undefined;
}
