import { selectBlockedMemberIds } from '../../store/chats/selectBlockedMemberIds';
import { useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';

export function useBlockedMemberIds(): ReadonlySet<string> {
  const memberId = useMemberId();
  return useAppSelector((state) => selectBlockedMemberIds(state, memberId));
}
