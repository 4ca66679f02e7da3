import type { MemberSettingsChanges } from '@clubroom/domain';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';

export function useUpdateMemberSettings(): (changes: MemberSettingsChanges) => void {
  const enqueueOperation = useEnqueueOperation();
  return (changes) => enqueueOperation({ type: 'updateMemberSettings', payload: changes });
}
