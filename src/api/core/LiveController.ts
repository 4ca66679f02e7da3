import type { AppError } from '../../types/AppError';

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
  /** Paginated lists only. */
  loadPage?: (direction: PageDirection) => void;
}

export function createInitialLiveState<TValue>(cachedValue?: TValue): LiveState<TValue> {
  return { value: cachedValue, isStale: true, error: null };
}
