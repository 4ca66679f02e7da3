import { z } from 'zod';

const MAX_THUMBHASH_LENGTH = 36;
const SQUARE_FORMATS = {
  opaque: { byteCount: 24, componentCount: 7 },
  transparent: { byteCount: 25, componentCount: 5 },
};

function isSquareThumbhash(base64: string): boolean {
  const bytes = atob(base64);
  const hasAlpha = bytes.charCodeAt(2) >= 0x80;
  const { byteCount, componentCount } = SQUARE_FORMATS[hasAlpha ? 'transparent' : 'opaque'];
  return bytes.length === byteCount && (bytes.charCodeAt(3) & 0b111) === componentCount;
}

/**
 * The blurred placeholder of an image's central square. Any other value becomes null: the iOS
 * decoder trusts the header, so a forged hash would crash the app of each reader.
 */
export const thumbhashSchema = z
  .base64()
  .max(MAX_THUMBHASH_LENGTH)
  .pipe(z.string().refine(isSquareThumbhash))
  .nullish()
  .catch(null);
