import { DEFAULT_BRAND_COLOR } from '@clubroom/domain';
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

const ThemeContext = createContext(createTheme(DEFAULT_BRAND_COLOR, false, 1));

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

interface ThemeProviderProps extends PropsWithChildren {
  brandColor?: string;
  /** Replaces the system's colour scheme. */
  scheme?: 'light' | 'dark';
}

/** Holds the only colour scheme listener, so that a list row pays for one context read. */
export function ThemeProvider({
  brandColor = DEFAULT_BRAND_COLOR,
  scheme,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);
  const isDark = (scheme ?? systemScheme) === 'dark';
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(brandColor, isDark, fontScale),
    [brandColor, isDark, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
