import { canManageEvent } from '@clubroom/domain';
import { useGroup } from '../groups/useGroup';
import { useWriteRestriction } from '../moderation/useWriteRestriction';
import { useAccount } from '../useAccount';
import { useAreGroupEventsEnabled } from './useAreGroupEventsEnabled';

/** Mirrors `assertCanSaveEvent`. `groupId` is null for the organization's events. */
export function useEventPermissions(
  groupId: string | null,
): Record<'canCreate' | 'canEdit', boolean> {
  const isOrganizer = canManageEvent(useAccount(), { groupId });
  const setting = useAreGroupEventsEnabled({ isSkipped: !isOrganizer || groupId === null });
  const canEdit = useWriteRestriction(useGroup(groupId).value, 'post') === null && isOrganizer;
  return { canEdit, canCreate: canEdit && (groupId === null || setting.value === true) };
}
