import { useContext } from 'react';
import { ScreenPreloadContext } from '../context/ScreenContext';

/** Returns true from the press that mounted the screen until the release that opens it. */
export function useIsScreenPreloaded(): boolean {
  return useContext(ScreenPreloadContext);
}
