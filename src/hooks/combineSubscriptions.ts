import type { Subscription } from './useSubscription';

/** Returns one subscription, which has a value once each of `parts` has. */
export function combineSubscriptions<TValues extends object>(parts: {
  [TName in keyof TValues]: Subscription<TValues[TName]>;
}): Subscription<TValues> {
  const entries = Object.entries<Subscription<unknown>>(parts);
  const subscriptions = entries.map(([, subscription]) => subscription);
  const hasValues = subscriptions.every(({ value }) => value !== undefined);
  const error = subscriptions.find((subscription) => subscription.error)?.error ?? null;
  return {
    value: hasValues
      ? (Object.fromEntries(entries.map(([name, { value }]) => [name, value])) as TValues)
      : undefined,
    isLoading: !hasValues && error === null,
    isStale: subscriptions.some(({ isStale }) => isStale),
    error,
    retry: () => subscriptions.forEach(({ retry }) => retry()),
  };
}
