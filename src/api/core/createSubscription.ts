import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Firestore } from 'firebase/firestore';
import type { z } from 'zod';
import type { MemberArgument } from '../StoreServices';
import { createLiveEndpoint, type LiveEndpoint, type LiveSource } from './createLiveEndpoint';
import { createInitialLiveState, type LiveState } from './LiveController';
import type { Observable } from './observe';
import { refreshAccountOnDenial } from './refreshAccountOnDenial';
import { toAppError } from './toAppError';
import { REQUEST_TIMEOUT_MS } from './withTimeout';

interface SubscriptionDefinition<TValue, TArgument> {
  observe: (firestore: Firestore, argument: TArgument) => Observable<TValue>;
  /** Omitted for data that is not kept on the device. */
  cache?: { getKey: (argument: NoInfer<TArgument>) => string; schema: z.ZodType<NoInfer<TValue>> };
}

export function createSubscriptionSource<TValue, TArgument extends MemberArgument>({
  observe,
  cache,
}: SubscriptionDefinition<TValue, TArgument>): LiveSource<TValue, TArgument> {
  return {
    readCache: async ({ offlineCache }, argument) =>
      cache && offlineCache.read(argument.memberId, cache.getKey(argument), cache.schema),

    open: ({ firebase, offlineCache, liveControllers }, argument, cachedValue, publishState) => {
      const { memberId } = argument;
      const cacheKey = cache?.getKey(argument);
      let state = createInitialLiveState(cachedValue);
      let storedValue: TValue | undefined;

      const setState = (nextState: LiveState<TValue>): void => {
        const value = isEqual(nextState.value, state.value) ? state.value : nextState.value;
        if (value === state.value && isEqual({ ...nextState, value }, state)) return;
        state = { ...nextState, value };
        publishState(state);
      };

      const startListener = (): (() => void) => {
        let hasSynchronized = false;
        const timer = setTimeout(() => {
          if (state.value === undefined) setState({ ...state, error: { code: 'timeout' } });
        }, REQUEST_TIMEOUT_MS);
        const unsubscribe = observe(firebase.firestore, argument)(
          (value, { fromCache, hasPendingWrites }) => {
            // Before the first server result, the SDK's cache is empty or partial.
            hasSynchronized ||= !fromCache;
            if (!hasSynchronized) return;
            clearTimeout(timer);
            setState({ value, isStale: fromCache, error: null });
            if (!cacheKey || fromCache || hasPendingWrites || state.value === storedValue) return;
            storedValue = state.value;
            void offlineCache.write(memberId, cacheKey, storedValue);
          },
          (cause) => {
            clearTimeout(timer);
            const error = toAppError(cause);
            const isDenied = error.code === 'permission_denied';
            setState({ value: isDenied ? undefined : state.value, isStale: true, error });
            if (isDenied && cacheKey) void offlineCache.remove(memberId, cacheKey);
            refreshAccountOnDenial(liveControllers, error);
          },
        );
        return () => {
          clearTimeout(timer);
          unsubscribe();
        };
      };

      let stopListener = startListener();
      return {
        retry: () => {
          if (state.error === null) return;
          stopListener();
          setState({ ...state, error: null });
          stopListener = startListener();
        },
        refresh: () => {
          if (state.error !== null) return;
          stopListener();
          stopListener = startListener();
        },
        close: () => {
          stopListener();
        },
      };
    },
  };
}

/** Defines a query that shows the offline cache at once and then follows a Firestore listener. */
export function createSubscription<TValue, TArgument extends MemberArgument>(
  definition: SubscriptionDefinition<TValue, TArgument>,
): LiveEndpoint<TValue, TArgument> {
  return createLiveEndpoint(createSubscriptionSource(definition));
}
