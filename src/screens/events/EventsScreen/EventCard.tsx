import { getEventPhase, isEventOpen, type OrganizationEvent } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EventDateTile } from '../../../components/events/EventDateTile';
import { EventPhaseTag } from '../../../components/events/EventPhaseTag';
import { RsvpTag } from '../../../components/events/RsvpTag';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import { useTheme } from '../../../theme';
import { formatEventStart } from '../../../utils/events/formatEventTime';
import { useStyles } from './styles';

interface EventCardProps {
  event: OrganizationEvent;
  nowMs: number;
}

export function EventCard({ event, nowMs }: EventCardProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const params = { eventId: event.id };
  const phase = getEventPhase(event, nowMs);
  const summary = compact([formatEventStart(event), event.location]).join(' · ');
  const rsvpTag = isEventOpen(phase) && <RsvpTag event={event} style={styles.tagRow} />;

  return (
    <Card
      isSelected={useIsRouteSelected('EventDetail', params)}
      onPress={() => navigation.navigate('EventDetail', params)}
      style={[styles.inset, styles.card]}
    >
      <EventDateTile event={event} isMuted={!isEventOpen(phase)} />
      <View style={styles.cardTexts}>
        <AppText weight="semibold" numberOfLines={2}>
          {event.title}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {summary}
        </AppText>
        <EventPhaseTag phase={phase} />
        {isLargeText && rsvpTag}
      </View>
      {!isLargeText && rsvpTag}
    </Card>
  );
}
