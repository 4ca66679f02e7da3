export const lightColors = {
  header: '#1D1283',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D3CDF7',
  /** Fills buttons and own bubbles. Text and icons use `primaryText`. */
  primary: '#492ED1',
  primaryText: '#492ED1',
  primarySoft: '#EEEBFC',
  primaryBorder: '#B3A8F0',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#E9E5FF',
  /** A quote or file inside an own bubble. */
  primaryInset: 'rgba(15, 8, 70, 0.3)',
  activeTab: '#1D1283',
  accent: '#D6005C',
  accentText: '#C20053',
  background: '#F6F5FB',
  surface: '#FFFFFF',
  border: '#E2E0EE',
  borderStrong: '#8F8CA8',
  field: '#F0EFF7',
  text: '#17152E',
  textSecondary: '#62607A',
  /** Fills a muted count or a neutral swipe action, under `onPrimary` text. */
  muted: '#62607A',
  danger: '#B3261E',
  dangerFill: '#B3261E',
  highlight: '#FFE9A8',
  pressed: 'rgba(23, 21, 46, 0.07)',
  scrim: 'rgba(15, 14, 36, 0.55)',
  toast: '#26243A',
  /** Behind photos, video and the camera preview. */
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...lightColors,
  header: '#17133A',
  primary: '#6650E6',
  primaryText: '#B3A8FF',
  primarySoft: '#2A2552',
  primaryBorder: '#6650E6',
  onPrimarySecondary: '#F3F0FF',
  activeTab: '#B3A8FF',
  accentText: '#FF8AB8',
  background: '#0F0E1A',
  surface: '#1B1A2B',
  border: '#2F2D45',
  borderStrong: '#76738F',
  field: '#26243A',
  text: '#F1F0FA',
  textSecondary: '#A9A7C0',
  muted: '#55526E',
  danger: '#FF9B93',
  highlight: '#5C4A0F',
  pressed: 'rgba(241, 240, 250, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  toast: '#3A3756',
};

export const lightTints = {
  blue: { background: '#DCEBFB', foreground: '#0F4C92' },
  green: { background: '#D9F2E7', foreground: '#0B6044' },
  amber: { background: '#FDEBD0', foreground: '#7A4300' },
  pink: { background: '#FDE1EC', foreground: '#A80049' },
  violet: { background: '#E6E2FB', foreground: '#2F1C9E' },
  brand: { background: '#EEEBFC', foreground: '#1D1283' },
  red: { background: '#FCE4E2', foreground: '#9C1F18' },
  neutral: { background: '#F0EFF7', foreground: '#4D4B63' },
};

export type TintName = keyof typeof lightTints;

export const darkTints: typeof lightTints = {
  blue: { background: '#17324F', foreground: '#A9D0FA' },
  green: { background: '#133A2E', foreground: '#94E0C1' },
  amber: { background: '#43300F', foreground: '#F8CF8E' },
  pink: { background: '#4A1830', foreground: '#FFA9CB' },
  violet: { background: '#322A66', foreground: '#CBC3FF' },
  brand: { background: '#2A2552', foreground: '#CBC3FF' },
  red: { background: '#4A1D1A', foreground: '#FFB4AE' },
  neutral: { background: '#2F2D45', foreground: '#C6C4DA' },
};
