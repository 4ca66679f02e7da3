import { DomainError } from '@clubroom/domain';
import type { RandomAccessFile } from '../randomAccessFile';

function assertInBounds(end: number, sizeBytes: number): void {
  if (end > sizeBytes) {
    throw new DomainError('unsupported_photo', `offset ${end} is past sizeBytes ${sizeBytes}`);
  }
}

/** Returns `sizeBytes` of `file` from `start` on. An access past them throws `unsupported_photo`. */
export function sliceImageFile(
  file: RandomAccessFile,
  start: number,
  sizeBytes = file.sizeBytes - start,
): RandomAccessFile {
  assertInBounds(start + sizeBytes, file.sizeBytes);
  return {
    sizeBytes,
    readBytes(offset, length) {
      assertInBounds(offset + length, sizeBytes);
      return file.readBytes(start + offset, length);
    },
    writeBytes(offset, bytes) {
      assertInBounds(offset + bytes.length, sizeBytes);
      file.writeBytes(start + offset, bytes);
    },
  };
}
