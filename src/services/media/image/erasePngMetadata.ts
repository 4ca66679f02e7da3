import {
  getFourCharacterCode,
  readView,
  writeAscii,
  zeroRange,
  type RandomAccessFile,
} from '../randomAccessFile';
import { eraseTiffMetadata } from './eraseTiffMetadata';
import { sliceImageFile } from './sliceImageFile';

const SIGNATURE_SIZE = 8;
const TYPE_OFFSET = 4;
const HEADER_SIZE = 8;
const CRC_SIZE = 4;
const CRC_POLYNOMIAL = 0xedb88320;
/** An ancillary private type, which decoders skip. */
const PADDING_TYPE = 'frEe';
/** Critical chunks, which start with a capital, then transparency, colour, scale and animation. */
const DISPLAY_TYPE_PATTERN =
  /^([A-Z]...|tRNS|bKGD|cHRM|gAMA|iCCP|sBIT|sRGB|cICP|mDCV|cLLI|pHYs|acTL|fcTL|fdAT)$/;

const CRC_TABLE = Uint32Array.from({ length: 256 }, (_value, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  return crc;
});

function updateCrc(chunk: RandomAccessFile): void {
  const crcOffset = chunk.sizeBytes - CRC_SIZE;
  const crc = chunk
    .readBytes(TYPE_OFFSET, crcOffset - TYPE_OFFSET)
    .reduce((value, byte) => (value >>> 8) ^ (CRC_TABLE[(value ^ byte) & 0xff] ?? 0), ~0);
  const bytes = new Uint8Array(CRC_SIZE);
  new DataView(bytes.buffer).setInt32(0, ~crc);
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
      eraseTiffMetadata(sliceImageFile(chunk, HEADER_SIZE, payloadSize));
    } else {
      writeAscii(chunk, TYPE_OFFSET, PADDING_TYPE);
      zeroRange(chunk, HEADER_SIZE, HEADER_SIZE + payloadSize);
    }
    updateCrc(chunk);
  }
  zeroRange(file, offset, file.sizeBytes);
}
