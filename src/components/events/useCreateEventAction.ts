import { canManageEvent } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { useAreGroupEventsEnabled } from '../../hooks/events/useAreGroupEventsEnabled';
import { useGroup } from '../../hooks/groups/useGroup';
import { useWriteRestriction } from '../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { IconAction } from '../common/IconButton';

/** Returns undefined unless the member may create an event of `groupId`, or for null of the organization. */
export function useCreateEventAction(
  groupId: string | null,
  date: string | null = null,
): IconAction | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOrganizer = canManageEvent(useAccount(), { groupId });
  const setting = useAreGroupEventsEnabled({ isSkipped: !isOrganizer || groupId === null });
  const restriction = useWriteRestriction(useGroup(groupId).value, 'post');
  const isAllowed = groupId === null || (setting.value === true && restriction === null);
  if (!isOrganizer || !isAllowed) return undefined;
  return {
    icon: 'add',
    label: t('events.list.create'),
    onPress: () => navigation.navigate('CreateEvent', { date, groupId }),
    requiresConnection: true,
  };
}
