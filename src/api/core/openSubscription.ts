import { noop } from 'es-toolkit/function/noop';
import type { TableView } from '../../services/storage/DocumentTable';
import {
  createInitialLiveState,
  isDenied,
  type LiveController,
  type LiveState,
} from './LiveController';
import type { Observable } from './observe';
import { toAppError } from './toAppError';
import { REQUEST_TIMEOUT_MS } from './withTimeout';

interface SubscriptionOptions<TDocument> {
  view: Pick<TableView<TDocument>, 'storeDocuments' | 'storeResult'>;
  cachedDocuments: TDocument[] | undefined;
  pageSize?: number;
  createObservable: (maxCount: number | undefined) => Observable<TDocument>;
  publishState: (state: LiveState<TDocument[]>) => void;
}

/** Follows a Firestore listener, and stores in `view` what the server has confirmed. */
export function openSubscription<TDocument>({
  view,
  cachedDocuments,
  pageSize,
  createObservable,
  publishState,
}: SubscriptionOptions<TDocument>): LiveController {
  let state = createInitialLiveState(cachedDocuments);
  let isPaused = false;

  function setState(changes: Partial<LiveState<TDocument[]>>): void {
    state = { ...state, ...changes };
    publishState(state);
  }

  function startListener(): () => void {
    let hasSynchronized = false;
    const timer = setTimeout(() => {
      if (state.value === undefined) setState({ error: { code: 'timeout' } });
    }, REQUEST_TIMEOUT_MS);
    const unsubscribe = createObservable(state.maxCount ?? pageSize)(
      (documents, { fromCache, hasPendingWrites }) => {
        // Before the first server result, the SDK's cache is empty or partial.
        hasSynchronized ||= !fromCache;
        if (!hasSynchronized) return;
        clearTimeout(timer);
        // After the server resets a listener, the SDK emits one such snapshot per removed document.
        if (fromCache && !hasPendingWrites) {
          setState({ isStale: true });
          return;
        }
        if (!hasPendingWrites) view.storeDocuments(documents);
        setState({ value: documents, isStale: fromCache, error: null });
        // Follows `setState`, because a suspended account clears the cache and must stay in it.
        if (!hasPendingWrites) view.storeResult(documents);
      },
      (cause) => {
        clearTimeout(timer);
        const error = toAppError(cause);
        setState({ value: isDenied({ error }) ? undefined : state.value, isStale: true, error });
      },
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  function restartListener(changes: Partial<LiveState<TDocument[]>>): void {
    stopListener();
    setState(changes);
    stopListener = isPaused ? noop : startListener();
  }

  let stopListener = startListener();
  return {
    retry: () => {
      if (state.error !== null) restartListener({ error: null });
    },
    refresh: () => {
      if (state.error === null) restartListener({});
    },
    setPaused: (value) => {
      isPaused = value;
      restartListener({ isStale: true, error: null });
    },
    loadPage: () => {
      const maxCount = state.maxCount ?? pageSize ?? Infinity;
      // A new limit reads the whole query again. Doubling it keeps the total linear.
      if ((state.value?.length ?? 0) >= maxCount)
        restartListener({ maxCount: 2 * maxCount, isStale: true, error: null });
    },
    close: () => stopListener(),
  };
}
