import { range } from 'es-toolkit/math/range';
import { DomainError } from '../errors';

/** An `.xlsx` file is a ZIP archive. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of an `.xls` file, and of a workbook with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Below every engine's limit on the number of arguments. */
const BASE64_CHUNK_SIZE_BYTES = 8192;

function encodeBase64(bytes: Uint8Array): string {
  const chunks = range(0, bytes.length, BASE64_CHUNK_SIZE_BYTES).map((offset) =>
    String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_SIZE_BYTES)),
  );
  return btoa(chunks.join(''));
}

/** Returns a workbook as base64 and any other file as text, which must be strict UTF-8. */
export function decodeRosterFile(bytes: Uint8Array): { base64: string } | { text: string } {
  const hasSignature = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (hasSignature(ZIP_SIGNATURE)) return { base64: encodeBase64(bytes) };
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) {
    throw new DomainError('roster_workbook_unreadable', 'bytes is a compound file');
  }
  // ASCII text in UTF-16 without a byte-order mark is valid UTF-8, with a NUL per character.
  if (bytes.includes(0)) throw new DomainError('roster_file_not_utf8', 'bytes contains NUL');
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch (error) {
    throw new DomainError('roster_file_not_utf8', String(error));
  }
}
