import { selectBlockedMemberIds } from '../../store/chats/selectBlockedMemberIds';
import { useAppSelector } from '../useAppStore';

export function useBlockedMemberIds(): ReadonlySet<string> {
  return useAppSelector(selectBlockedMemberIds);
}
