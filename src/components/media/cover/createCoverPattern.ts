import type { BrandHue } from '@clubroom/domain';
import { str as getChecksum } from 'crc-32';
import { range } from 'es-toolkit/math/range';

export const PATTERN_WIDTH = 360;
export const PATTERN_HEIGHT = 180;
const TILE_SIZE = 60;
/** The constants of the Park–Miller generator. */
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

interface CoverPattern {
  /** From the top left to the bottom right. */
  gradient: [string, string];
  shapes: { path: string; color: string; opacity: number }[];
}

type GetRandom = (min: number, max: number) => number;
type DrawMotif = (getRandom: GetRandom, main: BrandHue, accent: BrandHue) => CoverPattern;

function createSeededRandom(seed: string): GetRandom {
  let state = ((getChecksum(seed) >>> 0) % (RANDOM_MODULUS - 1)) + 1;
  return (min, max) => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return min + Math.floor((state / RANDOM_MODULUS) * (max - min + 1));
  };
}

function pickItem<TItem>(getRandom: GetRandom, items: readonly TItem[]): TItem {
  return items[getRandom(0, items.length - 1)] as TItem;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

const drawHills: DrawMotif = (getRandom, main, accent) => {
  const slope = pickItem(getRandom, [-1, 1]);
  const layers = [
    { color: accent.medium, opacity: 0.55 },
    { color: main.medium, opacity: 0.9 },
    { color: main.dark, opacity: 0.9 },
  ];
  const sun = drawCircle(getRandom(135, 225), getRandom(58, 72), getRandom(24, 30));
  return {
    gradient: [main.light, accent.light],
    shapes: [
      { path: sun, color: accent.medium, opacity: 0.4 },
      ...layers.map((layer, index) => {
        const y = 98 + index * 26;
        const x = getRandom(140, 220);
        const rise = getRandom(24, 44) * slope * (-1) ** index;
        const curve = `M0 ${y}Q${x / 2} ${y - rise} ${x} ${y}T${PATTERN_WIDTH} ${y}`;
        return { ...layer, path: `${curve}V${PATTERN_HEIGHT}H0z` };
      }),
    ],
  };
};

const drawRings: DrawMotif = (getRandom, main, accent) => {
  const side = pickItem(getRandom, [-1, 1]);
  const centers = [
    { x: PATTERN_WIDTH / 2 + side * getRandom(60, 110), y: getRandom(0, 40), hue: accent },
    { x: PATTERN_WIDTH / 2 - side * getRandom(70, 130), y: getRandom(170, 200), hue: main },
  ];
  return {
    gradient: [main.dark, accent.medium],
    shapes: centers.flatMap(({ x, y, hue }) =>
      range(1, 5).map((ringNumber) => ({
        path: drawCircle(x, y, ringNumber * 32),
        color: hue.light,
        opacity: 0.42 / ringNumber,
      })),
    ),
  };
};

/** Returns a leaf, a circle or a quarter circle in the tile at `x`, `y`. */
function drawTile(getRandom: GetRandom, x: number, y: number): string {
  const size = TILE_SIZE;
  const arc = `a${size} ${size} 0 0 1`;
  return pickItem(getRandom, [
    `M${x} ${y}${arc} ${size} ${size}${arc} ${-size} ${-size}z`,
    `M${x} ${y + size}${arc} ${size} ${-size}${arc} ${-size} ${size}z`,
    `M${x} ${y}${arc} ${size} ${size}H${x}z`,
    `M${x} ${y + size}${arc} ${size} ${-size}v${size}z`,
    drawCircle(x + size / 2, y + size / 2, size / 3),
  ]);
}

const drawTiles: DrawMotif = (getRandom, main, accent) => {
  const colors = [main.medium, accent.light, accent.medium, main.light];
  const tiles = range(PATTERN_HEIGHT / TILE_SIZE).flatMap((row) =>
    range(PATTERN_WIDTH / TILE_SIZE).map((column) =>
      drawTile(getRandom, column * TILE_SIZE, row * TILE_SIZE),
    ),
  );
  return {
    gradient: [main.dark, accent.dark],
    shapes: colors.map((color, colorIndex) => ({
      path: tiles.filter((_, index) => index % colors.length === colorIndex).join(''),
      color,
      opacity: 0.85,
    })),
  };
};

/** Returns the same drawing for each `id`. It also works when cropped to its central square. */
export function createCoverPattern(id: string, hues: readonly BrandHue[]): CoverPattern {
  const getRandom = createSeededRandom(id);
  const main = pickItem(getRandom, hues);
  const accent = pickItem(
    getRandom,
    hues.filter((hue) => hue !== main),
  );
  return pickItem(getRandom, [drawHills, drawRings, drawTiles])(getRandom, main, accent);
}
