import { createContext, useContext, useLayoutEffect } from 'react';

/** Registers an open modal with `DialogProvider`, and returns the function that unregisters it. */
export const ModalPresenceContext = createContext<(() => () => void) | null>(null);

/** Render it inside a `Modal`, which on iOS keeps its children mounted until it is dismissed. */
export function ModalPresence(): null {
  const registerModal = useContext(ModalPresenceContext);
  useLayoutEffect(() => registerModal?.(), [registerModal]);
  return null;
}
