import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { createStyles, type ColorName, type Theme } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof Theme['typography'];
  weight?: keyof Theme['fonts'];
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      {...textProps}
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
