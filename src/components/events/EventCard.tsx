import { getEventPhase, isEventOpen, type OrganizationEvent } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useGroup } from '../../hooks/groups/useGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../hooks/useIsRouteSelected';
import { createStyles, useTheme } from '../../theme';
import { formatEventStart } from '../../utils/events/formatEventTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EventDateTile } from './EventDateTile';
import { EventPhaseTag } from './EventPhaseTag';
import { RsvpTag } from './RsvpTag';

interface EventCardProps extends Pick<ViewProps, 'role' | 'style'> {
  event: OrganizationEvent;
  nowMs: number;
  isGroupNamed?: boolean;
}

export function EventCard({
  event,
  nowMs,
  isGroupNamed,
  role = 'button',
  style,
}: EventCardProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const params = { eventId: event.id };
  const group = useGroup(isGroupNamed ? event.groupId : null).value;
  const phase = getEventPhase(event, nowMs);
  const summary = compact([formatEventStart(event), event.location]).join(' · ');
  const rsvpTag = isEventOpen(phase) && <RsvpTag event={event} style={styles.tagRow} />;

  return (
    <Card
      isSelected={useIsRouteSelected('EventDetail', params)}
      onPress={() => navigation.navigate('EventDetail', params)}
      role={role}
      style={[styles.card, style]}
    >
      <EventDateTile event={event} isMuted={!isEventOpen(phase)} />
      <View style={styles.texts}>
        {group && (
          <AppText variant="caption" weight="semibold" color="primaryText" numberOfLines={1}>
            {group.name}
          </AppText>
        )}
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

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  tagRow: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xxs },
}));
