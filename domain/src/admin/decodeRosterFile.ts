import { DomainError } from '../errors';

/** Decodes `bytes` as strict UTF-8, or throws `roster_file_not_utf8`. */
export function decodeRosterFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new DomainError('roster_file_not_utf8', String(error));
  }
}
