import {
  canManageEvent,
  collections,
  getEventPhase,
  isEventOpen,
  type OrganizationEvent,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoverScrollView } from '../../../components/common/coverHeader/CoverScrollView';
import { LinkedText } from '../../../components/common/LinkedText';
import { Notice } from '../../../components/common/Notice';
import { AttachmentList } from '../../../components/media/AttachmentList';
import { useIsPublicPageAllowed } from '../../../hooks/events/useIsPublicPageAllowed';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../theme';
import { DetailRow } from './DetailRow';
import { LocationRow, OnlineRow } from './LocationRows';
import { AttendeesRow } from './rsvp/AttendeesRow';
import { EventMessages } from './rsvp/EventMessages';
import { ScheduleRow } from './ScheduleRow';

export function EventDetails({ event }: { event: OrganizationEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const phase = getEventPhase(event, useNow());
  const isPublicPageAllowed = useIsPublicPageAllowed(event.groupId);
  const isOrganizer = canManageEvent(useAccount(), event);
  const isOpen = isEventOpen(phase);
  return (
    <CoverScrollView tabIndex={0}>
      <View style={styles.column}>
        {phase === 'cancelled' && (
          <Notice message={t('events.detail.cancelled')} icon="close-circle-outline" tint="red" />
        )}
        <View>
          <ScheduleRow event={event} isOpen={isOpen} />
          {event.location !== '' && <LocationRow location={event.location} />}
          {event.onlineUrl !== '' && phase !== 'cancelled' && <OnlineRow url={event.onlineUrl} />}
          <AttendeesRow event={event} isOpen={isOpen} />
        </View>
        <EventMessages event={event} />
        {event.description !== '' && (
          <LinkedText text={event.description} shouldLinkEmails selectable />
        )}
        <AttachmentList
          attachments={event.attachments}
          documentPath={collections.events.getDocumentPath(event.id)}
        />
        <DetailRow
          icon="chatbubble"
          title={t('comments.eventCount', { count: event.commentCount ?? 0 })}
          subtitle={event.commentLock && t('comments.lock.closed')}
          onPress={() => navigation.navigate('EventComments', { eventId: event.id })}
        />
        {isOrganizer && event.isPublicPreviewEnabled && isPublicPageAllowed && (
          <Notice message={t('events.detail.publicLink')} icon="globe-outline" />
        )}
      </View>
    </CoverScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: 0,
  },
}));
