import { useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { ScreenVisibilityContext } from '../context/ScreenContext';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}

/** Returns true while the screen is uncovered, in the selected tab, with the app in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useIsAppInForeground();
  return useContext(ScreenVisibilityContext) && isInForeground;
}
