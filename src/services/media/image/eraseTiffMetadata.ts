import { DomainError } from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import {
  getFourCharacterCode,
  readView,
  zeroRange,
  type RandomAccessFile,
} from '../randomAccessFile';
import { sliceImageFile } from './sliceImageFile';

interface TiffFile extends RandomAccessFile {
  isLittleEndian: boolean;
}

interface DirectoryEntry {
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

const TIFF_VERSION = 42;
const HEADER_SIZE = 8;
const COUNT_SIZE = 2;
const ENTRY_SIZE = 12;
const OFFSET_SIZE = 4;
const MAX_DIRECTORY_COUNT = 10_000;
/** Some encoders keep JPEG's `Exif\0\0` before the EXIF data of a PNG or WebP. */
const EXIF_PREFIX_SIZE = 6;
/** Bytes per value, by field type. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
/** Offsets of the GPS directory, and of the EXIF directory with its maker note. */
const SUBDIRECTORY_TAGS = [0x8825, 0x8769];
/** Also XMP, IPTC, Photoshop's copy of both, and C2PA. */
const METADATA_TAGS = [...SUBDIRECTORY_TAGS, 0x02bc, 0x83bb, 0x8649, 0xcd41];

function readDirectory(file: TiffFile, start: number): Directory {
  const { isLittleEndian } = file;
  const entryCount = readView(file, start, start + COUNT_SIZE).getUint16(0, isLittleEndian);
  const sizeBytes = COUNT_SIZE + entryCount * ENTRY_SIZE + OFFSET_SIZE;
  const view = readView(file, start, start + sizeBytes);
  const entries = Array.from({ length: entryCount }, (_value, index) => {
    const offset = COUNT_SIZE + index * ENTRY_SIZE;
    const typeSize = TYPE_SIZES[view.getUint16(offset + 2, isLittleEndian)] ?? 1;
    return {
      tag: view.getUint16(offset, isLittleEndian),
      valueSizeBytes: typeSize * view.getUint32(offset + 4, isLittleEndian),
      valueOffset: view.getUint32(offset + 8, isLittleEndian),
      bytes: new Uint8Array(view.buffer, view.byteOffset + offset, ENTRY_SIZE),
    };
  });
  return {
    entries,
    sizeBytes,
    nextOffset: view.getUint32(sizeBytes - OFFSET_SIZE, isLittleEndian),
  };
}

function eraseValue(file: TiffFile, { valueOffset, valueSizeBytes }: DirectoryEntry): void {
  if (valueSizeBytes > OFFSET_SIZE) zeroRange(file, valueOffset, valueOffset + valueSizeBytes);
}

function eraseSubdirectory(file: TiffFile, start: number): void {
  const { entries, sizeBytes } = readDirectory(file, start);
  for (const entry of entries) eraseValue(file, entry);
  zeroRange(file, start, start + sizeBytes);
}

/** Rewrites the directory at `start` without `METADATA_TAGS`. Returns the offset of the next one. */
function eraseDirectoryMetadata(file: TiffFile, start: number): number {
  const { entries, sizeBytes, nextOffset } = readDirectory(file, start);
  const [metadataEntries, imageEntries] = partition(entries, ({ tag }) =>
    METADATA_TAGS.includes(tag),
  );
  for (const entry of metadataEntries.filter(({ valueOffset }) => valueOffset !== 0)) {
    if (SUBDIRECTORY_TAGS.includes(entry.tag)) eraseSubdirectory(file, entry.valueOffset);
    else eraseValue(file, entry);
  }

  const bytes = new Uint8Array(sizeBytes);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, imageEntries.length, file.isLittleEndian);
  imageEntries.forEach((entry, index) => bytes.set(entry.bytes, COUNT_SIZE + index * ENTRY_SIZE));
  view.setUint32(COUNT_SIZE + imageEntries.length * ENTRY_SIZE, nextOffset, file.isLittleEndian);
  file.writeBytes(start, bytes);
  return nextOffset;
}

/** Cleans each page of a TIFF, or an EXIF block, which has the same format. The orientation stays. */
export function eraseTiffMetadata(source: RandomAccessFile): void {
  const hasPrefix = getFourCharacterCode(readView(source, 0, HEADER_SIZE), 0) === 'Exif';
  const content = sliceImageFile(source, hasPrefix ? EXIF_PREFIX_SIZE : 0);
  const header = readView(content, 0, HEADER_SIZE);
  const file = { ...content, isLittleEndian: getFourCharacterCode(header, 0).startsWith('II') };
  const version = header.getUint16(2, file.isLittleEndian);
  if (version !== TIFF_VERSION) {
    throw new DomainError(
      'unsupported_photo',
      `TIFF version must be ${TIFF_VERSION}, received ${version}`,
    );
  }

  let offset = header.getUint32(4, file.isLittleEndian);
  for (let directoryCount = 0; offset !== 0; directoryCount += 1) {
    if (directoryCount === MAX_DIRECTORY_COUNT) {
      throw new DomainError('unsupported_photo', `more than ${MAX_DIRECTORY_COUNT} directories`);
    }
    offset = eraseDirectoryMetadata(file, offset);
  }
}
