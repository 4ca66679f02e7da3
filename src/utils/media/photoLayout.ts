import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

interface Dimensions {
  width?: number | null;
  height?: number | null;
}

interface PhotoLayout {
  aspectRatio: number;
  /** Left to right. Each column stacks the photos at `indexes` and has a relative width. */
  columns: { flex: number; indexes: number[] }[];
  /** The number of photos without a tile. */
  hiddenCount: number;
}

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const MIN_ZOOM_LIMIT = 4;
const MOSAIC_TILE_COUNT = 3;

/** Returns `width / height`, or 1 if either is unknown. */
export function getAspectRatio({ width, height }: Dimensions): number {
  return width && height && width > 0 && height > 0 ? width / height : 1;
}

/** Returns the shape of the preview of one photo or video, which crops only extreme shapes. */
export function getPreviewAspectRatio(dimensions: Dimensions): number {
  return clamp(getAspectRatio(dimensions), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

/** Returns the zoom limit, which a double tap selects. At it, a long photo just fills `frame`. */
export function getMaxZoomScale(photo: Dimensions, frame: Dimensions): number {
  const relativeRatio = getAspectRatio(photo) / getAspectRatio(frame);
  return Math.max(MIN_ZOOM_LIMIT, relativeRatio, 1 / relativeRatio);
}

/** Lays out `photos` from their stored dimensions alone, so the grid never moves as they load. */
export function getPhotoLayout(photos: readonly Dimensions[]): PhotoLayout {
  if (photos.length <= 2) {
    return {
      aspectRatio: photos.length === 1 ? getPreviewAspectRatio(photos[0] ?? {}) : MAX_ASPECT_RATIO,
      columns: range(photos.length).map((index) => ({ flex: 1, indexes: [index] })),
      hiddenCount: 0,
    };
  }
  if (photos.length === 4) {
    return {
      aspectRatio: 4 / 3,
      columns: [
        { flex: 1, indexes: [0, 2] },
        { flex: 1, indexes: [1, 3] },
      ],
      hiddenCount: 0,
    };
  }
  return {
    aspectRatio: 5 / 3,
    columns: [
      { flex: 2, indexes: [0] },
      { flex: 1, indexes: [1, 2] },
    ],
    hiddenCount: photos.length - MOSAIC_TILE_COUNT,
  };
}
