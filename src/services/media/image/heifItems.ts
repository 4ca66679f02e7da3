import { DomainError } from '@clubroom/domain';
import { readAscii, type RandomAccessFile } from '../randomAccessFile';
import { listBoxes, type Box } from '../mp4Boxes';
import { sliceImageFile } from './sliceImageFile';

interface Item {
  id: number;
  type: string;
  typeOffset: number;
}

/** A part of an item's data. Offsets are absolute. */
export interface Extent {
  itemId: number;
  start: number;
  end: number;
}

const TYPE_SIZE = 4;

/** Reads the big-endian fields of a box in order, starting after its version and flags. */
class FieldReader {
  readonly version: number;
  offset: number;
  private readonly file: RandomAccessFile;

  constructor(file: RandomAccessFile, box: Box) {
    this.file = sliceImageFile(file, 0, box.end);
    this.offset = box.payloadStart;
    this.version = this.readInteger(4) >>> 24;
  }

  readInteger(sizeBytes: number): number {
    if (sizeBytes === 0) return 0;
    const bytes = this.file.readBytes(this.offset, sizeBytes);
    this.offset += sizeBytes;
    return bytes.reduce((value, byte) => value * 256 + byte, 0);
  }
}

/** Parses the item information box `iinf` (ISO/IEC 14496-12). */
export function listItems(file: RandomAccessFile, infoBox: Box): Item[] {
  const { offset, version } = new FieldReader(file, infoBox);
  const countSize = version === 0 ? 2 : 4;
  return listBoxes(file, { ...infoBox, payloadStart: offset + countSize }).map((entry) => {
    const reader = new FieldReader(file, entry);
    const id = reader.readInteger(reader.version < 3 ? 2 : 4);
    reader.readInteger(2); // item_protection_index
    return { id, type: readAscii(file, reader.offset, TYPE_SIZE), typeOffset: reader.offset };
  });
}

/** Parses the item location box `iloc`, whose offsets refer to the file or to `dataBox` (`idat`). */
export function listExtents(file: RandomAccessFile, locationBox: Box, dataBox?: Box): Extent[] {
  const reader = new FieldReader(file, locationBox);
  const { version } = reader;
  const fieldSizes = reader.readInteger(2);
  const offsetSize = fieldSizes >> 12;
  const lengthSize = (fieldSizes >> 8) & 0xf;
  const baseOffsetSize = (fieldSizes >> 4) & 0xf;
  const indexSize = version === 0 ? 0 : fieldSizes & 0xf;
  const idSize = version < 2 ? 2 : 4;

  const extents: Extent[] = [];
  for (let itemCount = reader.readInteger(idSize); itemCount > 0; itemCount -= 1) {
    const itemId = reader.readInteger(idSize);
    if (extents.some((extent) => extent.itemId === itemId)) {
      throw new DomainError('unsupported_photo', `item ${itemId} has two iloc entries`);
    }
    const constructionMethod = version === 0 ? 0 : reader.readInteger(2);
    const origin = [0, dataBox?.payloadStart][constructionMethod];
    if (origin === undefined) {
      throw new DomainError(
        'unsupported_photo',
        `item ${itemId} has constructionMethod ${constructionMethod}`,
      );
    }
    reader.readInteger(2); // data_reference_index
    const baseOffset = reader.readInteger(baseOffsetSize);
    for (let extentCount = reader.readInteger(2); extentCount > 0; extentCount -= 1) {
      reader.readInteger(indexSize);
      const offset = baseOffset + reader.readInteger(offsetSize);
      const length = reader.readInteger(lengthSize);
      extents.push({ itemId, start: origin + offset, end: origin + offset + length });
    }
  }
  return extents;
}
