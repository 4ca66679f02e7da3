import { useEffect, useState } from 'react';

/**
 * Returns `value` once it has not changed for `delayMs`. FlashList data needs this in place of
 * `useDeferredValue`: FlashList mutates its cells during a render, so an interrupted render leaves
 * cells whose index is past the end of the data.
 */
export function useDebouncedValue<TValue>(value: TValue, delayMs: number): TValue {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
