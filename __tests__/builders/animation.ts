import sharp from 'sharp';

/** Encodes a red and a blue frame of 40 × 30 px. */
export async function createAnimation(format: 'gif' | 'webp'): Promise<Buffer> {
  const frames = await Promise.all(
    ['red', 'blue'].map((background) =>
      sharp({ create: { width: 40, height: 30, channels: 3, background } })
        .png()
        .toBuffer(),
    ),
  );
  return sharp(frames, { join: { animated: true } })
    .toFormat(format, { delay: [200, 200], loop: 0 })
    .toBuffer();
}

/** Inserts an extension block with `label` before the trailer of `gif`. */
export function addGifExtension(gif: Buffer, label: number, ...subBlocks: string[]): Buffer {
  return Buffer.concat([
    gif.subarray(0, -1),
    Buffer.of(0x21, label),
    ...subBlocks.flatMap((text) => [Buffer.of(text.length), Buffer.from(text)]),
    Buffer.of(0),
    gif.subarray(-1),
  ]);
}
