import {
  createContext,
  useContext,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { createTheme, type Theme } from './theme';

const ThemeContext = createContext(createTheme(false, 1));

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Holds the only colour scheme listener, so that a list row pays for one context read. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme) === 'dark';
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
