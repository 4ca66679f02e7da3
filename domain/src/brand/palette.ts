import { clampChroma, formatHex, formatRgb, oklch, wcagLuminance, type Oklch } from 'culori';
import { clamp } from 'es-toolkit/math/clamp';
import { darkColors, darkTints, lightColors, lightTints, type ColorName } from './defaultColors';

export const DEFAULT_BRAND_COLOR = lightColors.primary;

export interface Palette {
  colors: typeof lightColors;
  tints: typeof lightTints;
}

/** Three shades of one hue, for decoration. They carry no text. */
export interface BrandHue {
  light: string;
  medium: string;
  dark: string;
}

const BRAND_COLOR_NAMES: readonly ColorName[] = [
  'header',
  'onHeaderSecondary',
  'primary',
  'primaryText',
  'primarySoft',
  'primaryBorder',
  'onPrimarySecondary',
  'primaryInset',
  'activeTab',
];
const NEUTRAL_COLOR_NAMES: readonly ColorName[] = [
  'background',
  'surface',
  'border',
  'borderStrong',
  'field',
  'text',
  'textSecondary',
  'muted',
  'scrim',
  'toast',
];
/** At indigo's chroma, the greys of a warm hue would read as brown. */
const NEUTRAL_CHROMA_FACTOR = 0.5;
/** Within this range, the brand colour itself meets WCAG AA as a fill and as text on light. */
const MIN_PRIMARY_LUMINANCE = 0.02;
const MAX_PRIMARY_LUMINANCE = 0.135;
const BISECTION_STEP_COUNT = 12;
const HUE_OFFSETS_DEGREES = [0, -18, 18, -36, 36];

function parseOklch(color: string): Oklch {
  const parsed = oklch(color);
  if (!parsed) throw new TypeError(`color must be a CSS colour, received ${color}`);
  return parsed;
}

/** Returns the sRGB colour of `luminance` with the hue of `color` and at most its chroma. */
function fitLuminance(color: Oklch, luminance: number): string {
  let lightness = 0.5;
  for (let step = 2; step < BISECTION_STEP_COUNT + 2; step++) {
    const candidate = clampChroma({ ...color, l: lightness }, 'oklch');
    lightness += Math.sign(luminance - wcagLuminance(candidate)) / 2 ** step;
  }
  const result = clampChroma({ ...color, l: lightness }, 'oklch');
  return color.alpha === undefined ? formatHex(result).toUpperCase() : formatRgb(result);
}

/**
 * Gives the default palette the hue of `brandColor`. Contrast depends only on luminance, so each
 * colour keeps its luminance, and with it every contrast ratio of the default palette.
 */
export function createPalette(brandColor: string, isDark: boolean): Palette {
  const colors = { ...(isDark ? darkColors : lightColors) };
  const tints = { ...(isDark ? darkTints : lightTints) };
  if (brandColor === DEFAULT_BRAND_COLOR) return { colors, tints };

  const brand = parseOklch(brandColor);
  function recolor(reference: string, chromaFactor: number): string {
    const parsed = parseOklch(reference);
    const chroma = Math.min(parsed.c, brand.c) * chromaFactor;
    return fitLuminance({ ...parsed, c: chroma, h: brand.h }, wcagLuminance(reference));
  }
  const recolorTint = ({ background, foreground }: typeof tints.brand, chromaFactor: number) => ({
    background: recolor(background, chromaFactor),
    foreground: recolor(foreground, chromaFactor),
  });

  for (const name of BRAND_COLOR_NAMES) colors[name] = recolor(colors[name], 1);
  for (const name of NEUTRAL_COLOR_NAMES)
    colors[name] = recolor(colors[name], NEUTRAL_CHROMA_FACTOR);
  tints.brand = recolorTint(tints.brand, 1);
  tints.neutral = recolorTint(tints.neutral, NEUTRAL_CHROMA_FACTOR);
  if (!isDark) {
    const luminance = wcagLuminance(brandColor);
    const legibleLuminance = clamp(luminance, MIN_PRIMARY_LUMINANCE, MAX_PRIMARY_LUMINANCE);
    colors.primary =
      luminance === legibleLuminance ? brandColor : fitLuminance(brand, legibleLuminance);
    colors.primaryText = colors.primary;
  }
  return { colors, tints };
}

/** Returns the hue of `brandColor`, followed by its neighbours on the colour wheel. */
export function createBrandHues(brandColor: string): BrandHue[] {
  const { c: brandChroma, h: brandHue = 0 } = parseOklch(brandColor);
  return HUE_OFFSETS_DEGREES.map((offset) => {
    const createShade = (lightness: number, maxChroma: number): string => {
      const shade = { l: lightness, c: Math.min(brandChroma, maxChroma), h: brandHue + offset };
      return formatHex(clampChroma({ mode: 'oklch', ...shade }, 'oklch'));
    };
    return {
      light: createShade(0.84, 0.09),
      medium: createShade(0.62, 0.17),
      dark: createShade(0.4, 0.17),
    };
  });
}
