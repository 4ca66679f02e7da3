import {
  darkColors,
  darkTints,
  lightColors,
  lightTints,
  type ColorName,
} from '../../../src/theme/colors';

const WCAG_AA_RATIO = 4.5;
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

test.each([
  ['light', lightColors, lightTints],
  ['dark', darkColors, darkTints],
])('text in the %s theme meets WCAG AA', (_name, colors, tints) => {
  const pairs = Object.entries(FOREGROUNDS).flatMap(([background, foregrounds]) =>
    foregrounds.map((name) => ({
      foreground: colors[name],
      background: colors[background as ColorName],
    })),
  );
  expect(
    [...pairs, ...Object.values(tints)].filter(
      (pair) => !(getContrastRatio(pair) >= WCAG_AA_RATIO),
    ),
  ).toEqual([]);
});
