import {
  canManageEvent,
  collections,
  getEventAuthorId,
  getShareUrl,
  type OrganizationEvent,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import type { IconAction } from '../../../components/common/IconButton';
import type { SheetAction } from '../../../context/DialogContext';
import { createReportAction } from '../../../hooks/content/useContentActions';
import { useEvent } from '../../../hooks/events/useEvent';
import { useEventPermissions } from '../../../hooks/events/useEventPermissions';
import { useIsPublicPageAllowed } from '../../../hooks/events/useIsPublicPageAllowed';
import { useContentSharing } from '../../../hooks/sharing/useContentSharing';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { i18n } from '../../../i18n';
import { formatZonedPeriod } from '../../../utils/events/formatEventTime';
import { showErrorToast, showToast } from '../../../utils/toast';
import { useEventChangeActions } from './useEventChangeActions';

function formatShareText(event: OrganizationEvent): string {
  const { title, cancelledAt, location } = event;
  const heading = cancelledAt === null ? title : i18n.t('events.detail.cancelledTitle', { title });
  return compact([heading, formatZonedPeriod(event), location]).join('\n');
}

/** Returns Share, and the menu that manages or reports the event. */
export function useEventActions(eventId: string): IconAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { showActionSheet } = useDialogs();
  const account = useAccount();
  const { editEvent, cancelEvent } = useEventChangeActions();
  const [setEventPublicPreview] = eventsApi.useSetEventPublicPreviewMutation();
  const { value: event } = useEvent(eventId);
  const { shareTextAndLink, showContentChoice, showAudienceChoice } = useContentSharing(
    event ? formatShareText(event) : '',
    getShareUrl(config.linkBaseUrl, 'events', eventId),
  );
  const groupId = event?.groupId ?? null;
  const isPublicPageAllowed = useIsPublicPageAllowed(groupId);
  const { canCreate, canEdit } = useEventPermissions(groupId);
  if (!event) return [];
  const isOrganizer = canManageEvent(account, event);

  const setPublicPreview = (isPublicPreviewEnabled: boolean) =>
    setEventPublicPreview({ eventId, isPublicPreviewEnabled }).unwrap();

  const isCancelled = event.cancelledAt !== null;
  const adminActions = compact<SheetAction | false>([
    canEdit &&
      !isCancelled && {
        label: t('events.detail.edit'),
        icon: 'create-outline',
        onPress: () => editEvent(event),
      },
    canCreate && {
      label: t('events.detail.duplicate'),
      icon: 'copy-outline',
      onPress: () => navigation.navigate('EditEvent', { eventId, isDuplicate: true }),
    },
    event.isPublicPreviewEnabled && {
      label: t('sharing.disablePreview'),
      icon: 'lock-closed-outline',
      onPress: async () => {
        await setPublicPreview(false);
        showToast(t('events.detail.previewDisabled'));
      },
    },
    !isCancelled && {
      label: t('events.detail.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => cancelEvent(event),
    },
  ]).map((action) => ({ ...action, requiresConnection: true }));

  const authorId = getEventAuthorId(event);
  const menuActions = compact<SheetAction | false>([
    ...(isOrganizer ? adminActions : []),
    authorId !== account.id &&
      createReportAction(navigation, {
        documentPath: collections.events.getDocumentPath(eventId),
        authorId,
        groupId,
      }),
  ]);

  const shareEvent = (): void => {
    if (!isPublicPageAllowed) {
      showContentChoice('group');
    } else if (canEdit && !event.isPublicPreviewEnabled) {
      showAudienceChoice({
        description: t('events.form.publicPreviewHint'),
        enablePublicPreview: () => setPublicPreview(true),
      });
    } else {
      shareTextAndLink().catch(showErrorToast);
    }
  };

  return compact<IconAction | false>([
    {
      icon: 'share-outline',
      label: t('common.share'),
      onPress: shareEvent,
    },
    menuActions.length > 0 && {
      icon: 'ellipsis-horizontal',
      label: t('common.moreOptions'),
      onPress: () => showActionSheet({ title: event.title, actions: menuActions }),
    },
  ]);
}
