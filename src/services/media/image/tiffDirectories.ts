import { DomainError } from '@clubroom/domain';
import { getFourCharacterCode, readView, type RandomAccessFile } from '../randomAccessFile';

export interface TiffFile extends RandomAccessFile {
  isLittleEndian: boolean;
  firstDirectoryOffset: number;
}

export interface DirectoryEntry {
  tag: number;
  valueSizeBytes: number;
  /** The value itself if it fits in `OFFSET_SIZE` bytes. */
  valueOffset: number;
  bytes: Uint8Array;
}

interface Directory {
  entries: DirectoryEntry[];
  sizeBytes: number;
  nextOffset: number;
}

export const TIFF_HEADER_SIZE = 8;
export const OFFSET_SIZE = 4;
const TIFF_VERSION = 42;
const COUNT_SIZE = 2;
const ENTRY_SIZE = 12;
/** Bytes per value, by field type. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

export function openTiffFile(file: RandomAccessFile): TiffFile {
  const header = readView(file, 0, TIFF_HEADER_SIZE);
  const isLittleEndian = getFourCharacterCode(header, 0).startsWith('II');
  const version = header.getUint16(2, isLittleEndian);
  if (version !== TIFF_VERSION) {
    throw new DomainError(
      'unsupported_photo',
      `TIFF version must be ${TIFF_VERSION}, received ${version}`,
    );
  }
  return { ...file, isLittleEndian, firstDirectoryOffset: header.getUint32(4, isLittleEndian) };
}

function readEntryCount(file: TiffFile, start: number): number {
  return readView(file, start, start + COUNT_SIZE).getUint16(0, file.isLittleEndian);
}

/** Lists those entries of the directory at `start` that are within the bounds of `file`. */
export function listEntries(file: TiffFile, start: number): DirectoryEntry[] {
  const { isLittleEndian } = file;
  const maxEntryCount = Math.floor((file.sizeBytes - start - COUNT_SIZE) / ENTRY_SIZE);
  if (maxEntryCount <= 0) return [];
  const entryCount = Math.min(readEntryCount(file, start), maxEntryCount);
  const view = readView(file, start, start + COUNT_SIZE + entryCount * ENTRY_SIZE);
  return Array.from({ length: entryCount }, (_value, index) => {
    const offset = COUNT_SIZE + index * ENTRY_SIZE;
    const typeSize = TYPE_SIZES[view.getUint16(offset + 2, isLittleEndian)] ?? 1;
    return {
      tag: view.getUint16(offset, isLittleEndian),
      valueSizeBytes: typeSize * view.getUint32(offset + 4, isLittleEndian),
      valueOffset: view.getUint32(offset + 8, isLittleEndian),
      bytes: new Uint8Array(view.buffer, view.byteOffset + offset, ENTRY_SIZE),
    };
  });
}

/** Throws `unsupported_photo` if the directory at `start` is truncated. */
export function readDirectory(file: TiffFile, start: number): Directory {
  const sizeBytes = COUNT_SIZE + readEntryCount(file, start) * ENTRY_SIZE + OFFSET_SIZE;
  const end = start + sizeBytes;
  const nextOffset = readView(file, end - OFFSET_SIZE, end).getUint32(0, file.isLittleEndian);
  return { entries: listEntries(file, start), sizeBytes, nextOffset };
}

/** Zeroes the part of `sizeBytes` that `entries` do not fill. */
export function writeDirectory(
  file: TiffFile,
  start: number,
  { entries, sizeBytes, nextOffset }: Directory,
): void {
  const bytes = new Uint8Array(sizeBytes);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, entries.length, file.isLittleEndian);
  entries.forEach((entry, index) => bytes.set(entry.bytes, COUNT_SIZE + index * ENTRY_SIZE));
  view.setUint32(COUNT_SIZE + entries.length * ENTRY_SIZE, nextOffset, file.isLittleEndian);
  file.writeBytes(start, bytes);
}
