import type { AppError } from '../../types/AppError';

export const ACCOUNT_CONTROLLER_ID = 'account';

/** What a subscription or a paginated list currently knows. */
export interface LiveState<TValue> {
  /** Undefined until the offline cache or the server has answered. */
  value: TValue | undefined;
  /** True while the server has not confirmed `value`. */
  isStale: boolean;
  error: AppError | null;
}

export type PageDirection = 'older' | 'newer';

/** Controls the Firestore listeners behind one `LiveState`. */
export interface LiveController {
  retry: () => void;
  close: () => void;
  /** Subscriptions only. Replaces a working listener, so that the server answers it again. */
  refresh?: () => void;
  /** Paginated lists only. */
  loadPage?: (direction: PageDirection) => void;
}

export function createInitialLiveState<TValue>(cachedValue?: TValue): LiveState<TValue> {
  return { value: cachedValue, isStale: true, error: null };
}
