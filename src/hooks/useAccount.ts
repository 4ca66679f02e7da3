import type { Account } from '@clubroom/domain';
import { selectAccount, selectSession } from '../reducers/session.reducer';
import { useAppSelector } from './useAppStore';

/** A sheet can outlive the session for its closing animation; it keeps the last value. */
function isUnchangedOrEnded<T>(previous: T | null, next: T | null): boolean {
  return next === previous || next === null;
}

/** Returns the signed-in member's account. */
export function useAccount(): Account {
  const account = useAppSelector(selectAccount, isUnchangedOrEnded);
  if (account === null) throw new Error('useAccount requires a loaded account');
  return account;
}

/** Returns the signed-in member's id. */
export function useMemberId(): string {
  const memberId = useAppSelector((state) => selectSession(state).memberId, isUnchangedOrEnded);
  if (memberId === null) throw new Error('useMemberId requires a signed-in member');
  return memberId;
}
