import { DomainError } from '../errors';
import { MAX_ROSTER_FILE_SIZE_BYTES } from './rosterImport';

/** Decodes `bytes` as strict UTF-8. Throws `roster_file_too_large` or `roster_file_not_utf8`. */
export function decodeRosterFile(bytes: Uint8Array): string {
  if (bytes.length > MAX_ROSTER_FILE_SIZE_BYTES) {
    throw new DomainError('roster_file_too_large', `bytes has length ${bytes.length}`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new DomainError('roster_file_not_utf8', String(error));
  }
}
