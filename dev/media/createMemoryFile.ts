import type { RandomAccessFile } from '../../src/services/media/randomAccessFile';

/** Writes go to `content` itself. */
export function createMemoryFile(content: Uint8Array): RandomAccessFile {
  return {
    sizeBytes: content.length,
    readBytes: (offset, length) => content.subarray(offset, offset + length),
    writeBytes: (offset, bytes) => content.set(bytes, offset),
  };
}
