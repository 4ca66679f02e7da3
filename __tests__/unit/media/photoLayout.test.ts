import { range } from 'es-toolkit';
import { getMaxZoomScale, getPhotoLayout } from '../../../src/utils/media/photoLayout';

it.each(range(1, 11))('shows or counts each of %i photos once', (photoCount) => {
  const { columns, hiddenCount } = getPhotoLayout(range(photoCount).map(() => ({})));
  expect(columns.flatMap(({ indexes }) => indexes).sort()).toEqual(range(photoCount - hiddenCount));
  expect(hiddenCount).toBe(photoCount <= 4 ? 0 : photoCount - 3);
});

it.each([
  [1200, 800, 1.5],
  [8000, 500, 2],
  [500, 8000, 0.8],
  [null, null, 1],
  [100, 0, 1],
  [-100, 50, 1],
])('reserves a photo of %s × %s the aspect ratio %d', (width, height, expected) => {
  expect(getPhotoLayout([{ width, height }]).aspectRatio).toBe(expected);
});

it.each([
  [400, 800],
  [800, 300],
])('zooms a long screenshot to the width of a %i × %i frame', (width, height) => {
  const fittedWidth = (height * 1080) / 9000;
  const scale = getMaxZoomScale({ width: 1080, height: 9000 }, { width, height });
  expect(fittedWidth * scale).toBeCloseTo(width);
});
