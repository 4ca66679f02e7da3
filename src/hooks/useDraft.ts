import { useCallback } from 'react';
import { draftChanged, EMPTY_DRAFT, selectDraft, type Draft } from '../reducers/drafts.reducer';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface DraftControls {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  clearDraft: () => void;
}

/** Returns the draft stored under `key`. Each change is written to the device at once. */
export function useDraft(key: string): DraftControls {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, key));
  const updateDraft = useCallback(
    (changes: Partial<Draft>) => {
      dispatch(draftChanged({ key, changes }));
    },
    [dispatch, key],
  );
  const clearDraft = useCallback(() => {
    updateDraft(EMPTY_DRAFT);
  }, [updateDraft]);
  return { draft, updateDraft, clearDraft };
}
