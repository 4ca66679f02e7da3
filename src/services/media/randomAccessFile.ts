export interface RandomAccessFile {
  sizeBytes: number;
  readBytes: (offset: number, length: number) => Uint8Array;
  writeBytes: (offset: number, bytes: Uint8Array) => void;
}

const CODE_LENGTH = 4;
const ZERO_BLOCK_SIZE = 64 * 1024;

export function readView(file: RandomAccessFile, start: number, end: number): DataView {
  const bytes = file.readBytes(start, end - start);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + offset, CODE_LENGTH));
}

export function readAscii(file: RandomAccessFile, offset: number, length: number): string {
  return String.fromCharCode(...file.readBytes(offset, length));
}

export function writeAscii(file: RandomAccessFile, offset: number, text: string): void {
  file.writeBytes(
    offset,
    Uint8Array.from(text, (character) => character.charCodeAt(0)),
  );
}

export function zeroRange(file: RandomAccessFile, start: number, end: number): void {
  for (let offset = start; offset < end; offset += ZERO_BLOCK_SIZE) {
    file.writeBytes(offset, new Uint8Array(Math.min(ZERO_BLOCK_SIZE, end - offset)));
  }
}
