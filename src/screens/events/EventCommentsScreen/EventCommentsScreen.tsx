import { toThread, type OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadScreen } from '../../../components/comments/ThreadScreen';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { EventContent } from '../../../components/events/EventContent';
import { EventDateTile } from '../../../components/events/EventDateTile';
import { InboxReadMarker } from '../../../components/inbox/InboxReadMarker';
import { useEvent } from '../../../hooks/events/useEvent';
import { useCommentLockAction } from '../../../hooks/feed/useCommentLockAction';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useTheme } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { formatEventDateAndStart } from '../../../utils/events/formatEventTime';

function EventThread({
  event,
  commentId,
}: {
  event: OrganizationEvent;
  commentId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showActionSheet } = useDialogs();
  const { isLargeText } = useTheme();
  const thread = toThread(event);
  const group = useGroup(event.groupId).value;
  const lockAction = useCommentLockAction(thread, group);
  const isCancelled = event.cancelledAt !== null;
  return (
    <ThreadScreen
      title={t('comments.eventTitle')}
      actions={
        lockAction
          ? [
              {
                icon: 'ellipsis-horizontal',
                label: t('comments.lock.menu'),
                onPress: () => showActionSheet({ actions: [lockAction] }),
              },
            ]
          : []
      }
      thread={thread}
      group={group}
      markedCommentId={commentId}
    >
      <ListRow
        hasChevron
        leading={!isLargeText && <EventDateTile event={event} isMuted={isCancelled} />}
        title={event.title}
        subtitle={isCancelled ? t('events.detail.cancelled') : formatEventDateAndStart(event)}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
      <InboxReadMarker type="eventComments" id={event.id} />
    </ThreadScreen>
  );
}

export function EventCommentsScreen({
  route,
}: ScreenProps<{ eventId: string; commentId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { eventId, commentId } = route.params;
  const event = useEvent(eventId).value;
  if (event) return <EventThread event={event} commentId={commentId} />;
  return (
    <Screen title={t('comments.eventTitle')} background="surface">
      <EventContent eventId={eventId}>{() => null}</EventContent>
    </Screen>
  );
}
