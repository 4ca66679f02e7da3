import { DomainError } from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import { zeroRange, type RandomAccessFile } from '../randomAccessFile';
import {
  OFFSET_SIZE,
  openTiffFile,
  readDirectory,
  writeDirectory,
  type DirectoryEntry,
  type TiffFile,
} from './tiffDirectories';

const MAX_DIRECTORY_COUNT = 10_000;
/** Offsets of the GPS directory, and of the EXIF directory with its maker note. */
const SUBDIRECTORY_TAGS = [0x8825, 0x8769];
/** Also XMP, IPTC, Photoshop's copy of both, and C2PA. */
const METADATA_TAGS = [...SUBDIRECTORY_TAGS, 0x02bc, 0x83bb, 0x8649, 0xcd41];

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
  const directory = readDirectory(file, start);
  const [metadataEntries, imageEntries] = partition(directory.entries, ({ tag }) =>
    METADATA_TAGS.includes(tag),
  );
  for (const entry of metadataEntries.filter(({ valueOffset }) => valueOffset !== 0)) {
    if (SUBDIRECTORY_TAGS.includes(entry.tag)) eraseSubdirectory(file, entry.valueOffset);
    else eraseValue(file, entry);
  }
  writeDirectory(file, start, { ...directory, entries: imageEntries });
  return directory.nextOffset;
}

/** Cleans each page of a TIFF. The orientation stays. */
export function eraseTiffMetadata(source: RandomAccessFile): void {
  const file = openTiffFile(source);
  let offset = file.firstDirectoryOffset;
  for (let directoryCount = 0; offset !== 0; directoryCount += 1) {
    if (directoryCount === MAX_DIRECTORY_COUNT) {
      throw new DomainError('unsupported_photo', `more than ${MAX_DIRECTORY_COUNT} directories`);
    }
    offset = eraseDirectoryMetadata(file, offset);
  }
}
