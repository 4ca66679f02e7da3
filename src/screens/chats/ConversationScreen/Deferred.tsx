import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that they do not delay the screen's first frame. */
export function Deferred({
  fallback,
  children,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
