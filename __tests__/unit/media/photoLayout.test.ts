import { range } from 'es-toolkit';
import { getPhotoLayout } from '../../../src/utils/media/photoLayout';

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
