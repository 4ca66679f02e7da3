import { createPalette, DEFAULT_BRAND_COLOR, type ColorName } from '@clubroom/domain';
import fc from 'fast-check';

const WCAG_AA_RATIO = 4.5;
const WCAG_AA_NON_TEXT_RATIO = 3;
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primaryText',
  'accentText',
  'danger',
  'activeTab',
];
const FOREGROUNDS: Partial<Record<ColorName, ColorName[]>> = {
  background: TEXT_COLORS,
  surface: TEXT_COLORS,
  field: TEXT_COLORS,
  primarySoft: TEXT_COLORS,
  header: ['onHeader', 'onHeaderSecondary'],
  toast: ['onHeader', 'onHeaderSecondary'],
  primary: ['onPrimary', 'onPrimarySecondary'],
  accent: ['onPrimary'],
  muted: ['onPrimary'],
  dangerFill: ['onPrimary'],
  highlight: ['text'],
};

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio({ foreground, background }: { foreground: string; background: string }) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function listContrastFailures(brandColor: string, isDark: boolean) {
  const { colors, tints } = createPalette(brandColor, isDark);
  const textPairs = Object.entries(FOREGROUNDS).flatMap(([background, foregrounds]) =>
    foregrounds.map((name) => ({
      foreground: colors[name],
      background: colors[background as ColorName],
    })),
  );
  const outlinePairs = [{ foreground: colors.borderStrong, background: colors.surface }];
  return [
    ...[...textPairs, ...Object.values(tints)].filter(
      (pair) => !(getContrastRatio(pair) >= WCAG_AA_RATIO),
    ),
    ...outlinePairs.filter((pair) => !(getContrastRatio(pair) >= WCAG_AA_NON_TEXT_RATIO)),
  ];
}

const colorArbitrary = fc
  .hexaString({ minLength: 6, maxLength: 6 })
  .map((digits) => `#${digits.toUpperCase()}`);
const GAMUT_CORNERS = [
  '#000000',
  '#FFFFFF',
  '#FF0000',
  '#00FF00',
  '#0000FF',
  '#FFFF00',
  '#00FFFF',
  '#FF00FF',
];

test.each(['light', 'dark'])('the %s palette of any brand colour meets WCAG AA', (scheme) => {
  fc.assert(
    fc.property(colorArbitrary, (brandColor) => {
      expect(listContrastFailures(brandColor, scheme === 'dark')).toEqual([]);
    }),
    {
      seed: 1,
      numRuns: 200,
      examples: [DEFAULT_BRAND_COLOR, '#808080', ...GAMUT_CORNERS].map((color): [string] => [
        color,
      ]),
    },
  );
});

test('a brand colour that is dark enough for white text fills the buttons unchanged', () => {
  expect(createPalette('#0B6B4F', false).colors.primary).toBe('#0B6B4F');
});

test.each([false, true])('a green brand has a green header (isDark: %s)', (isDark) => {
  const { header } = createPalette('#7CF2A0', isDark).colors;
  const [red = 0, green = 0, blue = 0] = Buffer.from(header.slice(1), 'hex');
  expect(green).toBeGreaterThan(Math.max(red, blue));
});
