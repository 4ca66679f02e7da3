import { canSeeAttendees, countFreeSeats, type OrganizationEvent } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { AvatarStack } from '../../../../components/members/AvatarStack';
import { useFirstAttendeeIds } from '../../../../hooks/rsvps/useFirstAttendees';
import { useAccount } from '../../../../hooks/useAccount';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { i18n } from '../../../../i18n';
import { formatCount } from '../../../../utils/formatNumber';
import { DetailRow } from '../DetailRow';

const MAX_AVATAR_COUNT = 4;

function formatGoingCount({ occupancy, rsvpCounts }: OrganizationEvent, isOpen: boolean): string {
  const count = occupancy?.seatedMemberCount ?? rsvpCounts.going;
  if (count === 0 && isOpen) return i18n.t('rsvps.list.empty.going');
  const going = i18n.t('rsvps.summary.going', { formattedCount: formatCount(count) });
  const guestCount = (occupancy?.seatCount ?? count) - count;
  return guestCount > 0 ? i18n.t('rsvps.summary.withGuests', { going, count: guestCount }) : going;
}

function formatAvailability(event: OrganizationEvent): string | undefined {
  const { capacity } = event.rsvpSettings;
  const { maybe: maybeCount } = event.rsvpCounts;
  if (capacity === null)
    return maybeCount > 0
      ? i18n.t('rsvps.summary.maybe', { formattedCount: formatCount(maybeCount) })
      : undefined;
  const freeCount = countFreeSeats(event);
  const waitlistCount = event.occupancy?.waitlistCount ?? 0;
  return compact([
    freeCount === 0
      ? i18n.t('rsvps.summary.full')
      : i18n.t('rsvps.summary.freeSeats', { freeCount, count: capacity }),
    waitlistCount > 0 &&
      i18n.t('rsvps.summary.waitlist', { formattedCount: formatCount(waitlistCount) }),
  ]).join(' · ');
}

export function AttendeesRow({
  event,
  isOpen,
}: {
  event: OrganizationEvent;
  isOpen: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const canOpenList = canSeeAttendees(useAccount(), event);
  const memberIds = useFirstAttendeeIds(event, MAX_AVATAR_COUNT);
  return (
    <DetailRow
      icon="people"
      leading={
        memberIds.length > 0 ? (
          <AvatarStack memberIds={memberIds} maxCount={MAX_AVATAR_COUNT} size="sm" />
        ) : undefined
      }
      title={formatGoingCount(event, isOpen)}
      subtitle={isOpen ? formatAvailability(event) : undefined}
      onPress={
        canOpenList ? () => navigation.navigate('RsvpList', { eventId: event.id }) : undefined
      }
    />
  );
}
