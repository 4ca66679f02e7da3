import { getShareUrl, type OrganizationEvent } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import type { IconAction } from '../../../components/common/IconButton';
import type { SheetAction } from '../../../context/DialogContext';
import { useEvent } from '../../../hooks/events/useEvent';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { formatZonedPeriod } from '../../../utils/events/formatEventTime';
import { showErrorToast, showToast } from '../../../utils/toast';

/** Returns Share and, for organization admins, the menu that manages the event. */
export function useEventActions(eventId: string): IconAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { config, share } = useServices();
  const { confirm, showActionSheet } = useDialogs();
  const { isOrganizationAdmin } = useAccount();
  const [cancelEvent] = eventsApi.useCancelEventMutation();
  const { value: event } = useEvent(eventId);
  if (!event) return [];

  async function confirmCancellation({ title }: OrganizationEvent): Promise<void> {
    const isConfirmed = await confirm({
      title: t('events.detail.cancelTitle', { title }),
      message: t('events.detail.cancelMessage'),
      confirmLabel: t('events.detail.cancel'),
      cancelLabel: t('events.detail.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelEvent({ eventId }).unwrap();
    showToast(t('events.detail.cancelDone'));
  }

  const isEditable = event.cancelledAt === null;
  const adminActions = compact<SheetAction | false>([
    isEditable && {
      label: t('events.detail.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditEvent', { eventId }),
    },
    {
      label: t('events.detail.duplicate'),
      icon: 'copy-outline',
      onPress: () => navigation.navigate('EditEvent', { eventId, isDuplicate: true }),
    },
    isEditable && {
      label: t('events.detail.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => confirmCancellation(event),
    },
  ]).map((action) => ({ ...action, requiresConnection: true }));

  const shareEvent = () =>
    share.share({
      message: compact([event.title, formatZonedPeriod(event), event.location]).join('\n'),
      url: getShareUrl(config.linkBaseUrl, 'events', eventId),
    });

  return compact<IconAction | false>([
    {
      icon: 'share-outline',
      label: t('common.share'),
      onPress: () => void shareEvent().catch(showErrorToast),
    },
    isOrganizationAdmin && {
      icon: 'ellipsis-horizontal',
      label: t('common.moreOptions'),
      onPress: () => showActionSheet({ title: event.title, actions: adminActions }),
    },
  ]);
}
