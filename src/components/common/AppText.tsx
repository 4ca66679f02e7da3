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

/** Lets `title` and `display` grow by as many dp as `body` does, so that their words still fit. */
function getMaxFontScale(
  variant: keyof Theme['typography'],
  { fontScale, typography }: Theme,
): number | undefined {
  if (fontScale <= 1 || (variant !== 'title' && variant !== 'display')) return undefined;
  return 1 + ((fontScale - 1) * typography.body.fontSize) / typography[variant].fontSize;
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
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const lineFactor = theme.isLargeText && maxFontSizeMultiplier === undefined ? 2 : 1;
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
    />
  );
}

const useStyles = createStyles(({ colors, fonts, typography }) => ({
  ...mapValues(typography, (textStyle) => ({ ...textStyle })),
  ...mapValues(colors, (color) => ({ color })),
  ...mapValues(fonts, (fontFamily) => ({ fontFamily })),
  centered: { textAlign: 'center' },
}));
