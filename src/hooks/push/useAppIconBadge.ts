import { useEffect } from 'react';
import { useIsAppInForeground } from '../useIsScreenVisible';
import { useServices } from '../useServices';

export function useAppIconBadge(count: number): void {
  const { push } = useServices();
  // Leaving the app sets it again: a call before the permission was granted had no effect.
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    push.setBadgeCount(count).catch((error: unknown) => {
      console.warn(`Cannot set the app icon badge to ${count}`, error);
    });
  }, [push, count, isInForeground]);
}
