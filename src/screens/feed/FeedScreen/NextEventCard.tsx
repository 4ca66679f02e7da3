import type { OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventCard } from '../../../components/events/EventCard';
import { FeedCell } from '../../../components/feed/FeedCell';
import { useNextEvents } from '../../../hooks/events/useUpcomingEvents';
import { useOwnRsvp } from '../../../hooks/rsvps/useOwnRsvp';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../theme';

interface CandidateEventCardProps {
  event: OrganizationEvent;
  nowMs: number;
  /** Shown instead if the member has declined `event`. */
  fallback: ReactElement | null;
}

function CandidateEventCard({
  event,
  nowMs,
  fallback,
}: CandidateEventCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOwnRsvp(event)?.status === 'no') return fallback;
  return (
    <View role="group" aria-label={t('events.list.next')}>
      <FeedCell>
        <EventCard role="link" event={event} nowMs={nowMs} isGroupNamed style={styles.card} />
      </FeedCell>
    </View>
  );
}

export function NextEventCard({
  isExtended = false,
}: {
  isExtended?: boolean;
}): ReactElement | null {
  const nowMs = useNow();
  const { events, hasMore } = useNextEvents(nowMs, isExtended);
  return events.reduceRight<ReactElement | null>(
    (fallback, event) => <CandidateEventCard event={event} nowMs={nowMs} fallback={fallback} />,
    hasMore ? <NextEventCard isExtended /> : null,
  );
}

const useStyles = createStyles(() => ({ card: { marginHorizontal: 0, marginBottom: 0 } }));
