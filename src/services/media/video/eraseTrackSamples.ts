import { DomainError } from '@clubroom/domain';
import { readView, zeroRange, type RandomAccessFile } from '../randomAccessFile';
import { findBox, type Box } from '../mp4Boxes';

/** At 4 bytes a sample, this admits a million samples. */
const MAX_TABLE_SIZE_BYTES = 4_000_000;
const VERSION_AND_FLAGS_SIZE = 4;

/** Reads the sample table `type` of `track` as 32-bit integers, or returns undefined. */
function readTable(file: RandomAccessFile, track: Box, type: string): number[] | undefined {
  const box = findBox(file, track, ['mdia', 'minf', 'stbl', type]);
  if (box === undefined || box.end - box.start > MAX_TABLE_SIZE_BYTES) return undefined;
  const view = readView(file, box.payloadStart + VERSION_AND_FLAGS_SIZE, box.end);
  return Array.from({ length: view.byteLength / 4 }, (_, index) => view.getUint32(index * 4));
}

function readChunkOffsets(file: RandomAccessFile, track: Box): number[] | undefined {
  const words = readTable(file, track, 'co64')?.slice(1);
  if (words === undefined) return readTable(file, track, 'stco')?.slice(1);
  // The high word of each 64-bit offset is 0, because the size limit is below 4 GB.
  return words.filter((_, index) => index % 2 === 1);
}

/** Zeroes the samples of `track`, which are interleaved with audio and video in `mdat`. */
export function eraseTrackSamples(file: RandomAccessFile, track: Box): void {
  const chunkOffsets = readChunkOffsets(file, track);
  // Entry count, then (first chunk number, samples per chunk, description index) per run.
  const runs = readTable(file, track, 'stsc')?.slice(1);
  // Uniform size or 0, sample count, then each size.
  const sizeTable = readTable(file, track, 'stsz');
  if (!chunkOffsets || !runs || !sizeTable) {
    throw new DomainError('unsupported_video', `no sample table in the track at ${track.start}`);
  }
  const [uniformSize = 0, sampleCount = 0] = sizeTable;
  const sampleSizes = sizeTable.slice(2);

  let runOffset = 0;
  let sampleIndex = 0;
  chunkOffsets.forEach((chunkOffset, chunkIndex) => {
    if (runs[runOffset + 3] === chunkIndex + 1) runOffset += 3;
    const endIndex = Math.min(sampleIndex + (runs[runOffset + 1] ?? 0), sampleCount);
    const chunkSize =
      uniformSize * (endIndex - sampleIndex) ||
      sampleSizes.slice(sampleIndex, endIndex).reduce((total, size) => total + size, 0);
    if (chunkOffset + chunkSize > file.sizeBytes) {
      throw new DomainError('unsupported_video', `the chunk at ${chunkOffset} ends past the file`);
    }
    zeroRange(file, chunkOffset, chunkOffset + chunkSize);
    sampleIndex = endIndex;
  });
}
