import type { ErrorCode } from '../errors';
import { MAX_FILE_SIZE_BYTES } from '../limits';
import type { AttachmentKind } from './attachment';

/** SVG is a document that can hold scripts and remote references, so it is never a photo. */
function isMimeOfKind(mime: string, kind: AttachmentKind): boolean {
  if (kind === 'photo') return /^image\/(?!svg)/i.test(mime);
  return kind === 'file' || mime.startsWith(kind === 'voice' ? 'audio/' : 'video/');
}

/** Returns the reason why `file` cannot be attached as `kind`, or null. */
export function validateFile(
  file: { mime: string; sizeBytes: number },
  kind: AttachmentKind,
): ErrorCode | null {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return 'file_too_large';
  if (file.sizeBytes === 0) return 'file_empty';
  if (isMimeOfKind(file.mime, kind)) return null;
  return kind === 'photo' ? 'unsupported_photo' : 'unsupported_video';
}

/** Returns how to display a stored attachment: as a file if its `mime` contradicts its `kind`. */
export function getDisplayKind({
  kind,
  mime,
}: {
  kind: AttachmentKind;
  mime: string;
}): AttachmentKind {
  return isMimeOfKind(mime, kind) ? kind : 'file';
}
