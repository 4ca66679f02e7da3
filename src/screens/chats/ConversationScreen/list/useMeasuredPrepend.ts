import { useCallback, useEffect, useMemo, useState, type RefObject } from 'react';
import type { ConversationRow } from '../rows/ConversationRow';
import { findRowIndex, type MessageListRef } from './listPosition';

/** A page of messages with its separators. */
export const PREPEND_ROW_COUNT = 60;
/** The rows below the viewport that stay in the list during a measurement. */
export const TRAILING_ROW_COUNT = 6;
/** FlashList ignores scroll events for 100 ms after a prepend, and draws for an outdated offset. */
const SETTLE_DURATION_MS = 200;

/** `measuring` lasts for one commit, and `settling` until FlashList has the new scroll offset. */
type MeasurementPhase = 'measuring' | 'settling';

interface Measurement {
  phase: MeasurementPhase;
  /** Undefined if no row is omitted. */
  lastKey: string | undefined;
}

interface MeasuredPrepend {
  rows: readonly ConversationRow[];
  /** Unless it is undefined, the list must draw all `rows`, which may end before the loaded ones. */
  measurementPhase: MeasurementPhase | undefined;
  onScrollUp: () => void;
  onViewportChange: () => void;
}

/**
 * Has FlashList measure the rows above the viewport in one commit, before the member reaches them:
 * the initial rows at the first upward scroll, and older ones as they are prepended.
 *
 * FlashList corrects the offset by the movement of one anchor row, and loses that row when newly
 * measured ones push it beyond the drawn range. It also stores heights by index, so a prepend gives
 * every row the height of another. With all rows down to the viewport drawn, the one correction is
 * exact and no other follows. Omitting the later rows bounds that range and discards their heights.
 */
export function useMeasuredPrepend(
  listRef: RefObject<MessageListRef | null>,
  loadedRows: readonly ConversationRow[],
  requiredKeys: (string | null | undefined)[],
): MeasuredPrepend {
  const getKeyBefore = (index: number): string | undefined =>
    loadedRows[Math.max(index - PREPEND_ROW_COUNT, 0)]?.key;
  const requiredIndex = Math.min(
    ...requiredKeys.map((key) => findRowIndex(loadedRows, key) ?? loadedRows.length),
  );
  const [firstKey, setFirstKey] = useState(getKeyBefore(requiredIndex));
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const startIndex = findRowIndex(loadedRows, firstKey) ?? 0;
  const endIndex = findRowIndex(loadedRows, measurement?.lastKey) ?? loadedRows.length - 1;
  if (requiredIndex < startIndex) setFirstKey(getKeyBefore(requiredIndex));
  else if (firstKey !== loadedRows[startIndex]?.key) setFirstKey(loadedRows[startIndex]?.key);
  const prependKey = startIndex > 0 ? getKeyBefore(startIndex) : undefined;

  useEffect(() => {
    if (measurement === null) return undefined;
    const timer = setTimeout(() => setMeasurement(null), SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [measurement]);

  // FlashList corrects from the offset of the last scroll event, so that event starts a measurement.
  const onScrollUp = useCallback(() => {
    const list = listRef.current;
    if (!list || measurement) return;
    const lastIndex = list.computeVisibleIndices().endIndex + TRAILING_ROW_COUNT;
    const isNearStart = list.getAbsoluteLastScrollOffset() <= list.getWindowSize().height;
    if (prependKey !== undefined && isNearStart) setFirstKey(prependKey);
    else if (list.getLayout(0)?.isHeightMeasured || lastIndex > 2 * PREPEND_ROW_COUNT) return;
    setMeasurement({ phase: 'measuring', lastKey: list.props.data?.[lastIndex]?.key });
  }, [listRef, measurement, prependKey]);

  const onViewportChange = useCallback(() => {
    if (measurement?.phase === 'measuring') setMeasurement({ ...measurement, phase: 'settling' });
    // No upward scroll follows at offset 0.
    const isAtStart = (listRef.current?.getAbsoluteLastScrollOffset() ?? Infinity) < 1;
    if (isAtStart && prependKey !== undefined) onScrollUp();
  }, [listRef, measurement, prependKey, onScrollUp]);

  const rows = useMemo(
    () => loadedRows.slice(startIndex, endIndex + 1),
    [loadedRows, startIndex, endIndex],
  );
  return { rows, measurementPhase: measurement?.phase, onScrollUp, onViewportChange };
}
