export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { xs: 4, sm: 8, card: 12, bubble: 18, sheet: 20, pill: 999 } as const;

export const borderWidths = { thin: 1, thick: 2, indicator: 3 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const iconSizes = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32, xxl: 48 } as const;

export const avatarSizes = { xs: 28, sm: 36, md: 44, lg: 64, xl: 100 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 56,
  row: 52,
  badge: 20,
  floatingButton: 56,
  /** Bottom padding that keeps a list's last row clear of the floating button. */
  floatingButtonClearance: 88,
  cover: 168,
  coverThumbnail: 84,
  newsCover: 112,
  /** The cover of news without a picture, on a low screen, or with large text. */
  newsBanner: 64,
  barChart: 56,
  calendarDay: 40,
  calendarDot: 5,
  /** Fits a month of six weeks, so that the arrows stay in position between months. */
  datePicker: 332,
  rail: 76,
  swipeAction: 84,
  /** Fits the widest system switch. */
  switchColumn: 68,
  listPane: 340,
  maxListPane: 480,
  overviewCard: 200,
  splitBreakpoint: 700,
  /** A lower window is a phone in landscape. */
  compactHeightBreakpoint: 480,
  formMaxWidth: 560,
  signInCardMaxWidth: 440,
  promptMaxWidth: 340,
  /** Includes the gaps beside the card. */
  memberCardMinWidth: 160,
  memberChipMaxWidth: 240,
  minSearchField: 180,
  multilineField: 120,
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
} as const;

export const shadows = {
  card: '0 1px 2px rgba(23, 21, 46, 0.06)',
  floating: '0 4px 12px rgba(23, 21, 46, 0.3)',
} as const;

/** Limits text scaling in bars and badges, which cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.3;

export type IconSize = keyof typeof iconSizes;
export type AvatarSize = keyof typeof avatarSizes;
