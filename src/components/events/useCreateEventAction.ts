import { useTranslation } from 'react-i18next';
import { useEventPermissions } from '../../hooks/events/useEventPermissions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { IconAction } from '../common/IconButton';

/** Returns undefined unless the member may create an event of `groupId`, or for null of the organization. */
export function useCreateEventAction(
  groupId: string | null,
  date: string | null = null,
): IconAction | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useEventPermissions(groupId).canCreate) return undefined;
  return {
    icon: 'add',
    label: t('events.list.create'),
    onPress: () => navigation.navigate('CreateEvent', { date, groupId }),
    requiresConnection: true,
  };
}
