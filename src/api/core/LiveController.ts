import type { AppError } from '../../types/AppError';

/** The current state of a subscription or a paginated list. */
export interface LiveState<TValue> {
  /** Undefined until the offline cache or the server has responded. */
  value: TValue | undefined;
  /** True while the server has not confirmed `value`. */
  isStale: boolean;
  error: AppError | null;
  /** The current limit of a subscription that has a `pageSize`. */
  maxCount?: number;
  /** True while `value` is only the start of a list, because the device lacks the rest. */
  isPartial?: boolean;
}

export type PageDirection = 'older' | 'newer';

/** Controls the Firestore listeners behind one `LiveState`. */
export interface LiveController {
  retry: () => void;
  close: () => void;
  /** Replaces a working listener, so that the server sends its result again. */
  refresh?: () => void;
  /** Reopens the listeners from their cursors, before the connection is replaced. */
  reconnect?: () => void;
  /** Stops or restarts the listeners and keeps the loaded pages. Without it, a pause closes the controller. */
  setPaused?: (isPaused: boolean) => void;
  loadPage?: (direction: PageDirection) => void;
}

export function createInitialLiveState<TValue>(cachedValue?: TValue): LiveState<TValue> {
  return { value: cachedValue, isStale: true, error: null };
}

export function isDenied({ error }: Pick<LiveState<unknown>, 'error'>): boolean {
  return error?.code === 'permission_denied';
}
