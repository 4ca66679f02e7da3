import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createTheme, type Theme } from './theme';

const ThemeContext = createContext(createTheme(false, 1));

/** Holds the only colour scheme listener, so that a list row pays for one context read. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
