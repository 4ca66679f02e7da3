import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { OperationPayloads, OperationType } from '../../api/operations/operations';
import type { RootState } from '../../reducers';
import { selectPendingEntries } from '../../reducers/outbox.reducer';

const getPayloadSelector = weakMapMemoize((type: OperationType) =>
  createSelector(
    [selectPendingEntries],
    (entries) =>
      entries.flatMap(({ operation }) => (operation.type === type ? [operation.payload] : [])),
    { memoizeOptions: { resultEqualityCheck: isEqual } },
  ),
);

/**
 * Selects the pending operations of `type`, oldest first, to show on top of the server's data.
 * The result keeps its identity while it is unchanged.
 */
export function selectPendingPayloads<TType extends OperationType>(
  state: RootState,
  type: TType,
): OperationPayloads[TType][] {
  return getPayloadSelector(type)(state) as OperationPayloads[TType][];
}
