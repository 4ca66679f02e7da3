import type { GetMemberName } from '@clubroom/domain';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../../reducers';
import { selectShards } from '../../store/members/directorySelectors';
import { createMemberSummary, findEncodedEntry, selectIsDirectoryPending } from './memberSummaries';

export function selectMemberName(state: RootState, memberId: string): string {
  const encodedEntry = findEncodedEntry(selectShards(state), memberId);
  return createMemberSummary(memberId, encodedEntry, selectIsDirectoryPending(state)).displayName;
}

/** For event handlers: the function reads the current name, and never renders its caller again. */
export function useReadMemberName(): GetMemberName {
  const store = useStore<RootState>();
  return useCallback((memberId) => selectMemberName(store.getState(), memberId), [store]);
}
