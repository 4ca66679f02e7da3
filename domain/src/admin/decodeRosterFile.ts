import { DomainError } from '../errors';

/** Decodes `bytes` as strict UTF-8, or throws `roster_file_not_utf8`. */
export function decodeRosterFile(bytes: Uint8Array): string {
  // ASCII text in UTF-16 without a byte-order mark is valid UTF-8, with a NUL per character.
  if (bytes.includes(0)) throw new DomainError('roster_file_not_utf8', 'bytes contains NUL');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new DomainError('roster_file_not_utf8', String(error));
  }
}
