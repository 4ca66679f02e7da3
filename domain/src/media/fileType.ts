import { findKey } from 'es-toolkit/object/findKey';
import { z } from 'zod';
import { getFileExtension } from './fileName';

/** Profile photos and the logo are re-encoded to one of these. */
export const AVATAR_MIMES = ['image/jpeg', 'image/webp', 'image/png'];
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

/** File extensions and the last word of media types. `raw` is first: its type may be `image/tiff`. */
const CAMERA_FORMAT_PATTERNS = {
  raw: /^(dng|cr[23]|nef|arw|orf|raf|rw2|pef)$/i,
  photo: /^(jpe?g|png|webp|hei[cf]|avif|jxl|tiff?)$/i,
  video: /^(mp4|m4v|mov|quicktime|3gpp?)$/i,
};

/** Returns what `file` holds if it has a format in which cameras record their location, else null. */
export function getCameraFileKind(file: {
  mime: string;
  fileName: string;
}): keyof typeof CAMERA_FORMAT_PATTERNS | null {
  // Some document providers report no media type.
  const formats = [
    file.mime.replace(/^(image|video)\/(.*-)?/, ''),
    getFileExtension(file.fileName),
  ];
  return (
    findKey(CAMERA_FORMAT_PATTERNS, (pattern) => formats.some((format) => pattern.test(format))) ??
    null
  );
}
