import { useCallback, useState, type RefObject } from 'react';
import type { ConversationRow } from '../rows/ConversationRow';
import { findRowIndex, getFirstRowOverflow, type MessageListRef } from './listPosition';

/** Less than the height of any row. */
const MAX_ROW_OVERFLOW = 24;

interface DeferredPrepend {
  rows: readonly ConversationRow[];
  onViewportChange: () => void;
}

/**
 * Defers rows that were prepended to `loadedRows` until the viewport starts at the top of a row,
 * which it does at offset 0 at the latest, or until one of `requiredKeys` is among them.
 *
 * FlashList stores heights by index. After a prepend it selects its scroll anchor with the heights
 * of other rows, so an offset deep inside a tall row selects a later row and shifts the content.
 */
export function useDeferredPrepend(
  listRef: RefObject<MessageListRef | null>,
  loadedRows: readonly ConversationRow[],
  requiredKeys: (string | null | undefined)[],
): DeferredPrepend {
  const firstLoadedKey = loadedRows[0]?.key;
  const [firstKey, setFirstKey] = useState(firstLoadedKey);
  const [wasAligned, setWasAligned] = useState(false);
  const prependedRows = loadedRows.slice(0, findRowIndex(loadedRows, firstKey) ?? 0);
  const isDeferred =
    prependedRows.length > 0 && !prependedRows.some(({ key }) => requiredKeys.includes(key));
  if (!isDeferred && firstKey !== firstLoadedKey) setFirstKey(firstLoadedKey);
  if (!isDeferred && wasAligned) setWasAligned(false);

  const onViewportChange = useCallback(() => {
    if (!isDeferred || !listRef.current) return;
    const isAligned = getFirstRowOverflow(listRef.current) <= MAX_ROW_OVERFLOW;
    // While scrolling, FlashList updates its anchor only in a commit, so one precedes the prepend.
    if (isAligned && wasAligned) setFirstKey(firstLoadedKey);
    else setWasAligned(isAligned);
  }, [listRef, isDeferred, wasAligned, firstLoadedKey]);

  return {
    rows: isDeferred ? loadedRows.slice(prependedRows.length) : loadedRows,
    onViewportChange,
  };
}
