import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { ScreenIdContext } from '../context/ScreenContext';
import { useAppDispatch } from '../hooks/useAppStore';
import { useIsAppInForeground } from '../hooks/useIsScreenVisible';
import { markScreenVisible } from '../store/liveQueries';

interface SubscriptionBoundaryProps {
  isVisible: boolean;
  children: ReactNode;
}

/** Lets the live queries of `children` pause while they are hidden or the app is in the background. */
export function SubscriptionBoundary({
  isVisible,
  children,
}: SubscriptionBoundaryProps): ReactElement {
  const dispatch = useAppDispatch();
  const screenId = useId();
  const isActive = useIsAppInForeground() && isVisible;
  useEffect(
    () => (isActive ? dispatch(markScreenVisible(screenId)) : undefined),
    [dispatch, isActive, screenId],
  );
  return <ScreenIdContext value={screenId}>{children}</ScreenIdContext>;
}
