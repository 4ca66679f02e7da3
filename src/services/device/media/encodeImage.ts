import { DomainError } from '@clubroom/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createSerialQueue } from '../../createSerialQueue';
import type { LocalFile, LocalImage } from '../../media/LocalFile';
import type { ImageVariant } from '../../media/MediaProcessor';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

const DEFAULT_QUALITY = 0.8;
const HIGH_QUALITY = 0.95;
/** JPEG would fill the transparent pixels of these types with black. */
const TRANSPARENT_MIMES = ['image/png', 'image/webp', 'image/gif', 'image/avif'];

/** A decoded 48-megapixel photo takes about 200 MB, so only one is decoded at a time. */
const runExclusively = createSerialQueue();

/** Decodes `source`, which applies its EXIF orientation, and encodes only its pixels. */
export async function encodeImage(
  source: ImageSource,
  { maxEdgePx, maxPixelCount = Infinity, isSquare = false, isHighQuality = false }: ImageVariant,
  format = SaveFormat.JPEG,
): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(source);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const shortEdge = Math.min(original.width, original.height);
    const { width, height } = isSquare ? { width: shortEdge, height: shortEdge } : original;
    if (isSquare) {
      const originX = Math.floor((original.width - width) / 2);
      const originY = Math.floor((original.height - height) / 2);
      context.crop({ originX, originY, width, height });
    }
    const scale = Math.min(
      maxEdgePx / Math.max(width, height),
      Math.sqrt(maxPixelCount / (width * height)),
    );
    if (scale < 1) {
      const scaleEdge = (edgePx: number): number => Math.max(Math.round(edgePx * scale), 1);
      context.resize({ width: scaleEdge(width), height: scaleEdge(height) });
    }
    const renderedImage = await context.renderAsync();
    nativeObjects.push(renderedImage);
    const compress = isHighQuality ? HIGH_QUALITY : DEFAULT_QUALITY;
    const savedImage = await renderedImage.saveAsync({ format, compress });
    return {
      uri: savedImage.uri,
      width: savedImage.width,
      height: savedImage.height,
      mime: `image/${format}`,
    };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export async function encodePhoto(file: LocalFile, variant: ImageVariant): Promise<LocalImage> {
  const lossyFormat = TRANSPARENT_MIMES.includes(file.mime) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const format = variant.isPng ? SaveFormat.PNG : lossyFormat;
  try {
    return await runExclusively(() => encodeImage(file.uri, variant, format));
  } catch (error) {
    throw new DomainError('unsupported_photo', `cannot encode ${file.mime}: ${String(error)}`);
  }
}
