import { useCallback } from 'react';
import type { Operation } from '../../api/operations/operations';
import { enqueueOperation } from '../../store/outbox/outboxActions';
import { showErrorToast } from '../../utils/toast';
import { useAppDispatch } from '../useAppStore';

/** `onQueued` runs once the operation is stored on the device. A storage failure shows a toast. */
export function useEnqueueOperation(): (operation: Operation, onQueued?: () => void) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (operation, onQueued) => {
      dispatch(enqueueOperation(operation)).then(onQueued).catch(showErrorToast);
    },
    [dispatch],
  );
}
