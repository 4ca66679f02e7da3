import { createContext } from 'react';
import type { Edge } from 'react-native-safe-area-context';

interface ScreenFrame {
  /** Null if the screen shows no back button. */
  goBack: (() => void) | null;
  /** The sides on which the screen touches the window, and so needs the safe area inset. */
  edges: Record<Exclude<Edge, 'top'>, boolean>;
}

/** The default describes a screen outside the navigator, such as sign-in. */
export const ScreenFrameContext = createContext<ScreenFrame>({
  goBack: null,
  edges: { left: true, right: true, bottom: true },
});

export const ScreenVisibilityContext = createContext(true);

/** Constant for a screen, so that hiding it does not render each of its subscribers again. */
export const ScreenIdContext = createContext<string | null>(null);

/** True while the screen is mounted but not opened. It must then not contact the server. */
export const ScreenPreloadContext = createContext(false);

/** For a list in the split layout: the route that is open beside it. */
export const SelectedRouteContext = createContext<{ name: string; params?: object } | null>(null);
