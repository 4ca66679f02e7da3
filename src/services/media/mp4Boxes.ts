import { DomainError } from '@clubroom/domain';
import {
  getFourCharacterCode,
  readView,
  writeAscii,
  zeroRange,
  type RandomAccessFile,
} from './randomAccessFile';

/** A box of the ISO base media file format (MP4, MOV, 3GP, HEIC, AVIF). Offsets are absolute. */
export interface Box {
  type: string;
  start: number;
  payloadStart: number;
  end: number;
}

const HEADER_SIZE = 8;
const EXTENDED_HEADER_SIZE = 16;
const TYPE_OFFSET = 4;
/** Special values of the 32-bit size field. */
const SIZE_TO_END = 0;
const SIZE_EXTENDED = 1;
const MAX_SIBLING_COUNT = 50_000;

function readBox(file: RandomAccessFile, start: number, parentEnd: number): Box {
  const header = readView(file, start, Math.min(start + EXTENDED_HEADER_SIZE, parentEnd));
  let size = header.getUint32(0);
  let headerSize = HEADER_SIZE;
  if (size === SIZE_TO_END) {
    size = parentEnd - start;
  } else if (size === SIZE_EXTENDED && header.byteLength === EXTENDED_HEADER_SIZE) {
    size = Number(header.getBigUint64(HEADER_SIZE));
    headerSize = EXTENDED_HEADER_SIZE;
  }
  if (size < headerSize || start + size > parentEnd) {
    throw new DomainError('unsupported_video', `the box at offset ${start} has size ${size}`);
  }
  const type = getFourCharacterCode(header, TYPE_OFFSET);
  return { type, start, payloadStart: start + headerSize, end: start + size };
}

/** Lists the children of `parent`, or the top-level boxes. Reads their headers only. */
export function listBoxes(file: RandomAccessFile, parent?: Box): Box[] {
  const end = parent?.end ?? file.sizeBytes;
  const boxes: Box[] = [];
  let offset = parent?.payloadStart ?? 0;
  // QuickTime may end a container with a 4-byte terminator.
  while (end - offset >= HEADER_SIZE) {
    const box = readBox(file, offset, end);
    if (boxes.push(box) > MAX_SIBLING_COUNT) {
      throw new DomainError('unsupported_video', `more than ${MAX_SIBLING_COUNT} sibling boxes`);
    }
    offset = box.end;
  }
  return boxes;
}

/** Returns the first descendant of `parent` along the box types of `path`. */
export function findBox(file: RandomAccessFile, parent: Box, path: string[]): Box | undefined {
  return path.reduce<Box | undefined>(
    (box, type) => box && listBoxes(file, box).find((child) => child.type === type),
    parent,
  );
}

/** Turns `box` into zeroed padding of the same size, so every offset in the file stays valid. */
export function eraseBox(file: RandomAccessFile, box: Box): void {
  writeAscii(file, box.start + TYPE_OFFSET, 'free');
  zeroRange(file, box.payloadStart, box.end);
}
