import { isEventOpen, type EventPhase, type OrganizationEvent } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LinkedText } from '../../../components/common/LinkedText';
import { EventDateTile } from '../../../components/events/EventDateTile';
import { EventPhaseTag } from '../../../components/events/EventPhaseTag';
import type { IconName } from '../../../types/icon';
import { formatEventPeriod } from '../../../utils/events/formatEventTime';
import { useStyles } from './styles';

function DetailRow({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.detailRow}>
      <View style={styles.detailIcon}>
        <Icon name={icon} size="md" color="primaryText" />
      </View>
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

interface EventSummaryProps {
  event: OrganizationEvent;
  phase: EventPhase;
}

export function EventSummary({ event, phase }: EventSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dates, times, zonedTimes } = formatEventPeriod(event);
  return (
    <>
      <View style={styles.titleRow}>
        <EventDateTile startsAt={event.startsAt} isMuted={!isEventOpen(phase)} />
        <View style={styles.texts}>
          <AppText role="heading" aria-level={2} variant="title" selectable>
            {event.title}
          </AppText>
          <EventPhaseTag phase={phase} />
        </View>
      </View>
      <DetailRow icon="time-outline">
        <AppText weight="semibold">{dates}</AppText>
        <AppText>{times}</AppText>
        {zonedTimes !== null && (
          <AppText variant="small" color="textSecondary">
            {zonedTimes}
          </AppText>
        )}
      </DetailRow>
      {event.location !== '' && (
        <DetailRow icon="location-outline">
          <LinkedText text={event.location} selectable />
        </DetailRow>
      )}
      {event.isPublicPreviewEnabled && (
        <DetailRow icon="globe-outline">
          <AppText>{t('events.detail.publicLink')}</AppText>
        </DetailRow>
      )}
    </>
  );
}
