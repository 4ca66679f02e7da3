import { memoize } from 'es-toolkit/function/memoize';
import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a `useStyles` hook. `buildStyles` runs once per theme, not once per component. */
export function createStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  buildStyles: (theme: Theme) => TStyles,
): () => TStyles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
