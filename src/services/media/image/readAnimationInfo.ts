import { DomainError } from '@clubroom/domain';
import {
  getFourCharacterCode,
  readAscii,
  readView,
  type RandomAccessFile,
} from '../randomAccessFile';
import { parseGif } from './gifBlocks';
import { sliceImageFile } from './sliceImageFile';

export interface AnimationInfo {
  /** From the signature, because a picker reports the type of the file's extension. */
  mime: string;
  sizeBytes: number;
}

const SIGNATURE_SIZE = 16;
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ANIMATION_FLAG = 0x02;
const PNG_SIGNATURE_SIZE = 8;
const PNG_TYPE_OFFSET = 4;
/** A chunk's length, type and CRC. */
const PNG_CHUNK_OVERHEAD = 12;

function isAnimatedGif(file: RandomAccessFile): boolean {
  return parseGif(file).frameCount > 1;
}

function isAnimatedWebp(file: RandomAccessFile): boolean {
  const [flags = 0] = file.readBytes(WEBP_FLAGS_OFFSET, 1);
  return (flags & WEBP_ANIMATION_FLAG) !== 0;
}

function isAnimatedPng(file: RandomAccessFile): boolean {
  for (let offset = PNG_SIGNATURE_SIZE; ;) {
    const header = readView(file, offset, offset + PNG_CHUNK_OVERHEAD);
    const type = getFourCharacterCode(header, PNG_TYPE_OFFSET);
    if (type === 'acTL') return true;
    if (type === 'IDAT' || !/^[a-z]{4}$/i.test(type)) return false;
    offset += header.getUint32(0) + PNG_CHUNK_OVERHEAD;
  }
}

const FORMATS = [
  { mime: 'image/gif', signaturePattern: /^GIF8/, isAnimated: isAnimatedGif },
  { mime: 'image/webp', signaturePattern: /^RIFF[^]{4}WEBPVP8X/, isAnimated: isAnimatedWebp },
  { mime: 'image/png', signaturePattern: /^\x89PNG/, isAnimated: isAnimatedPng },
];

/** Returns null for a still image, and for a malformed one, of which a decoder may recover a frame. */
export function readAnimationInfo(file: RandomAccessFile): AnimationInfo | null {
  const image = sliceImageFile(file, 0);
  try {
    const signature = readAscii(image, 0, SIGNATURE_SIZE);
    const format = FORMATS.find(({ signaturePattern }) => signaturePattern.test(signature));
    return format?.isAnimated(image) ? { mime: format.mime, sizeBytes: file.sizeBytes } : null;
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}
