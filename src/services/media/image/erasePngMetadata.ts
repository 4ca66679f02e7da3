import { buf as computeCrc32 } from 'crc-32';
import {
  getFourCharacterCode,
  readView,
  writeAscii,
  zeroRange,
  type RandomAccessFile,
} from '../randomAccessFile';
import { eraseExifMetadata } from './eraseExifMetadata';
import { sliceImageFile } from './sliceImageFile';

const SIGNATURE_SIZE = 8;
const TYPE_OFFSET = 4;
const HEADER_SIZE = 8;
const CRC_SIZE = 4;
/** An ancillary private type, which decoders skip. */
const PADDING_TYPE = 'frEe';
/** Critical chunks, which start with a capital, then transparency, colour, scale and animation. */
const DISPLAY_TYPE_PATTERN =
  /^([A-Z]...|tRNS|bKGD|cHRM|gAMA|iCCP|sBIT|sRGB|cICP|mDCV|cLLI|pHYs|acTL|fcTL|fdAT)$/;

function updateCrc(chunk: RandomAccessFile): void {
  const crcOffset = chunk.sizeBytes - CRC_SIZE;
  const crc = computeCrc32(chunk.readBytes(TYPE_OFFSET, crcOffset - TYPE_OFFSET));
  const bytes = new Uint8Array(CRC_SIZE);
  new DataView(bytes.buffer).setInt32(0, crc);
  chunk.writeBytes(crcOffset, bytes);
}

/** Cleans the EXIF chunk, and zeroes text, unknown chunks and any data after the image. */
export function erasePngMetadata(file: RandomAccessFile): void {
  let offset = SIGNATURE_SIZE;
  let type = '';
  while (type !== 'IEND') {
    const header = readView(file, offset, offset + HEADER_SIZE);
    const payloadSize = header.getUint32(0);
    const chunk = sliceImageFile(file, offset, HEADER_SIZE + payloadSize + CRC_SIZE);
    type = getFourCharacterCode(header, TYPE_OFFSET);
    offset += chunk.sizeBytes;
    if (DISPLAY_TYPE_PATTERN.test(type)) continue;

    if (type === 'eXIf') {
      eraseExifMetadata(sliceImageFile(chunk, HEADER_SIZE, payloadSize));
    } else {
      writeAscii(chunk, TYPE_OFFSET, PADDING_TYPE);
      zeroRange(chunk, HEADER_SIZE, HEADER_SIZE + payloadSize);
    }
    updateCrc(chunk);
  }
  zeroRange(file, offset, file.sizeBytes);
}
