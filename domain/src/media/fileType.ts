import { z } from 'zod';

/** Every photo, thumbnail and avatar is re-encoded to one of these. WebP keeps transparency. */
export const PHOTO_MIMES = ['image/jpeg', 'image/webp'];
export const PDF_MIME = 'application/pdf';
export const BINARY_MIME = 'application/octet-stream';

/** A media type without parameters (RFC 6838). It becomes the value of a signed header. */
export const mimeSchema = z
  .string()
  .regex(/^[a-z\d][\w!#$&^.+-]{0,126}\/[a-z\d][\w!#$&^.+-]{0,126}$/);

/** Returns `mime` in lower case without parameters, or `BINARY_MIME` if it is absent or invalid. */
export function normalizeMime(mime: string | undefined): string {
  return mimeSchema.catch(BINARY_MIME).parse(mime?.split(';')[0]?.trim().toLowerCase());
}
