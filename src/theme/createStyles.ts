import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a `useStyles` hook. `buildStyles` runs once per theme, not once per component. */
export function createStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  buildStyles: (theme: Theme) => TStyles,
): () => TStyles {
  // Weak, because the preview of a brand creates a theme for each colour that is tried.
  const stylesByTheme = new WeakMap<Theme, TStyles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
