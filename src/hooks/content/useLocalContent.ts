import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectTargetEntries, type OutboxEntry } from '../../reducers/outbox.reducer';
import {
  applyQueuedChanges,
  listQueuedContent,
  type ContentByKind,
  type LocalContent,
} from '../../store/outbox/contentOverlay';
import { useAppSelector } from '../useAppStore';

export function useTargetEntries(target: string): OutboxEntry[] {
  return useAppSelector((state) => selectTargetEntries(state, target), shallowEqual);
}

/**
 * Overlays the outbox on `storedItems` of the collection at `collectionPath`. `items` has the
 * member's changes, and `queuedItems` their new content that `storedItems` lacks, oldest first.
 */
export function useLocalContent<TKind extends keyof ContentByKind>(
  kind: TKind,
  collectionPath: string,
  storedItems: readonly ContentByKind[TKind][],
): Record<'items' | 'queuedItems', LocalContent<ContentByKind[TKind]>[]> {
  const entries = useTargetEntries(collectionPath);
  const changes = useAppSelector(
    (state) =>
      selectTargetEntries(state, collectionPath).filter(
        ({ operation }) => operation.type !== 'createContent',
      ),
    shallowEqual,
  );
  const items = useMemo(
    () => storedItems.map((item) => applyQueuedChanges(item, changes)),
    [storedItems, changes],
  );
  const queuedItems = useMemo(
    () => differenceBy(listQueuedContent(kind, entries), storedItems, ({ id }) => id),
    [kind, entries, storedItems],
  );
  return { items, queuedItems };
}
