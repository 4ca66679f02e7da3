import type { Appearance } from '@clubroom/domain';
import { appearanceApi } from '../api/appearance.api';
import { useSubscription, type Subscription } from './useSubscription';

/** The value is null until an admin has saved an appearance. */
export function useAppearance(): Subscription<Appearance | null> {
  return useSubscription(appearanceApi.endpoints.getAppearance, undefined);
}
