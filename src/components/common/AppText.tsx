import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { createStyles, useTheme, type ColorName, type Theme } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof Theme['typography'];
  weight?: keyof Theme['fonts'];
  color?: ColorName;
  isCentered?: boolean;
}

/** At 200% text, an address of this length can exceed a phone's line. */
const MIN_BREAKABLE_EMAIL_LENGTH = 21;

/** Lets `title` and `display` grow by as many dp as `body` does, so that their words still fit. */
function getMaxFontScale(
  variant: keyof Theme['typography'],
  { fontScale, typography }: Theme,
): number | undefined {
  if (fontScale <= 1 || (variant !== 'title' && variant !== 'display')) return undefined;
  return 1 + ((fontScale - 1) * typography.body.fontSize) / typography[variant].fontSize;
}

/** Inserts a zero-width space before the @ and each dot of a long e-mail address in `text`. */
function addEmailBreakPoints(text: string): string {
  return text.replace(/\S+/g, (word) =>
    word.length >= MIN_BREAKABLE_EMAIL_LENGTH && word.includes('@', 1)
      ? word.replace(/[@.](?=.)/g, '\u200B$&')
      : word,
  );
}

/** With large text, `numberOfLines` doubles unless `maxFontSizeMultiplier` limits the text. */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const lineFactor = theme.isLargeText && maxFontSizeMultiplier === undefined ? 2 : 1;
  // A copy of selectable text would include the zero-width spaces.
  const isBreakable = theme.isLargeText && !textProps.selectable && typeof children === 'string';
  return (
    <Text
      {...textProps}
      numberOfLines={numberOfLines && numberOfLines * lineFactor}
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? getMaxFontScale(variant, theme)}
      style={[
        styles[variant],
        styles[color],
        weight && styles[weight],
        isCentered && styles.centered,
        style,
      ]}
    >
      {isBreakable ? addEmailBreakPoints(children) : children}
    </Text>
  );
}

const useStyles = createStyles(({ colors, fonts, typography }) => ({
  ...mapValues(typography, (textStyle) => ({ ...textStyle })),
  ...mapValues(colors, (color) => ({ color })),
  ...mapValues(fonts, (fontFamily) => ({ fontFamily })),
  centered: { textAlign: 'center' },
}));
