import { DomainError } from '@clubroom/domain';
import { readAscii, zeroRange, type RandomAccessFile } from '../randomAccessFile';

type ByteRange = [start: number, end: number];

const SCREEN_FLAGS_OFFSET = 10;
const HEADER_SIZE = 13;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
/** Relative to the image separator. */
const IMAGE_FLAGS_OFFSET = 9;
/** The image descriptor and the LZW code size. */
const IMAGE_HEADER_SIZE = 11;
/** The identifiers of the loop count and the colour profile. */
const DISPLAY_APPLICATIONS = new Set(['NETSCAPE2.0', 'ANIMEXTS1.0', 'ICCRGBG1012']);
const READ_BUFFER_SIZE = 64 * 1024;

/** Buffers its reads: a GIF has a length byte every 255 bytes, and each read is a native call. */
function createByteReader(file: RandomAccessFile): (offset: number) => number {
  let bufferStart = 0;
  let buffer: Uint8Array = new Uint8Array();
  return (offset) => {
    if (offset >= bufferStart + buffer.length && offset < file.sizeBytes) {
      bufferStart = offset;
      buffer = file.readBytes(offset, Math.min(READ_BUFFER_SIZE, file.sizeBytes - offset));
    }
    const byte = buffer[offset - bufferStart];
    if (byte === undefined)
      throw new DomainError('unsupported_photo', `no byte at offset ${offset}`);
    return byte;
  };
}

function getColorTableSize(flags: number): number {
  return flags & 0x80 ? 3 * (2 << (flags & 0x07)) : 0;
}

/** Throws `unsupported_photo` for a malformed `file`. A missing trailer is accepted. */
export function parseGif(file: RandomAccessFile): {
  frameCount: number;
  metadataRanges: ByteRange[];
} {
  const readByte = createByteReader(file);
  const metadataRanges: ByteRange[][] = [];
  let frameCount = 0;
  let offset = HEADER_SIZE + getColorTableSize(readByte(SCREEN_FLAGS_OFFSET));

  function readSubBlocks(): ByteRange[] {
    const ranges: ByteRange[] = [];
    for (let size = readByte(offset++); size > 0; size = readByte(offset++)) {
      ranges.push([offset, (offset += size)]);
    }
    return ranges;
  }

  function isDisplayApplication([identifier]: ByteRange[]): boolean {
    if (identifier === undefined) return false;
    const [start, end] = identifier;
    return DISPLAY_APPLICATIONS.has(readAscii(file, start, end - start));
  }

  while (offset < file.sizeBytes && readByte(offset) !== TRAILER) {
    const blockType = readByte(offset);
    if (blockType === IMAGE_SEPARATOR) {
      offset += IMAGE_HEADER_SIZE + getColorTableSize(readByte(offset + IMAGE_FLAGS_OFFSET));
      readSubBlocks();
      frameCount++;
    } else if (blockType === EXTENSION_INTRODUCER) {
      const label = readByte(offset + 1);
      offset += 2;
      const ranges = readSubBlocks();
      if (label !== GRAPHIC_CONTROL_LABEL && !isDisplayApplication(ranges))
        metadataRanges.push(ranges);
    } else {
      throw new DomainError('unsupported_photo', `unknown block ${blockType} at offset ${offset}`);
    }
  }
  return { frameCount, metadataRanges: [...metadataRanges.flat(), [offset + 1, file.sizeBytes]] };
}

/** Zeroes comments, XMP, unknown extensions and any data after the trailer. */
export function eraseGifMetadata(file: RandomAccessFile): void {
  for (const [start, end] of parseGif(file).metadataRanges) zeroRange(file, start, end);
}
