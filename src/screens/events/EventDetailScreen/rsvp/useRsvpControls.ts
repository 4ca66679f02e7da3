import {
  countFreeSeats,
  getRsvpDeadline,
  isGroupArchived,
  isInvitedToEvent,
  type OrganizationEvent,
  type RsvpState,
  type RsvpStatus,
} from '@clubroom/domain';
import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { useEnqueueOperation } from '../../../../hooks/outbox/useEnqueueOperation';
import { useOwnRsvp } from '../../../../hooks/rsvps/useOwnRsvp';
import { useAccount } from '../../../../hooks/useAccount';
import { useDialogs } from '../../../../hooks/useDialogs';
import { useNow } from '../../../../hooks/useNow';

export interface RsvpControls {
  rsvp: RsvpState | null;
  /** What the member chose, whatever its allocation. */
  selectedStatus: RsvpStatus | undefined;
  /** Why the member cannot set any RSVP. */
  restriction: 'membersOnly' | 'archived' | null;
  deadline: number | null;
  isPastDeadline: boolean;
  canChangeGuests: boolean;
  selectStatus: (status: RsvpStatus) => Promise<void>;
  chooseGuestCount: () => void;
}

function useRestriction(event: OrganizationEvent): RsvpControls['restriction'] {
  const account = useAccount();
  const group = useGroup(event.groupId).value;
  if (group && isGroupArchived(group)) return 'archived';
  return isInvitedToEvent(account, event) ? null : 'membersOnly';
}

export function useRsvpControls(event: OrganizationEvent): RsvpControls {
  const { t } = useTranslation(undefined, { keyPrefix: 'rsvps' });
  const { confirm, showActionSheet } = useDialogs();
  const enqueueOperation = useEnqueueOperation();
  const restriction = useRestriction(event);
  const rsvp = useOwnRsvp(event, { isLive: true });
  const deadline = getRsvpDeadline(event);
  const isPastDeadline = useNow() >= (deadline ?? Infinity);
  const selectedStatus =
    rsvp?.status === 'waitlisted' || rsvp?.status === 'pending' ? 'going' : rsvp?.status;
  const maxGuestCount = Math.max(
    rsvp?.guestCount ?? 0,
    isPastDeadline ? 0 : event.rsvpSettings.maxGuestCount,
  );

  function setRsvp(status: RsvpStatus, guestCount = 0): void {
    if (status !== selectedStatus || guestCount !== rsvp?.guestCount)
      enqueueOperation({ type: 'setRsvp', payload: { eventId: event.id, status, guestCount } });
  }

  function chooseGuestCount(): void {
    const ownSeatCount =
      rsvp?.status === 'going' ? 1 + rsvp.guestCount - rsvp.waitingGuestCount : 0;
    const waitlistHint =
      rsvp?.status === 'waitlisted'
        ? undefined
        : t(ownSeatCount > 0 ? 'guests.guestsWait' : 'guests.partyWaits');
    showActionSheet({
      title: t('guests.title'),
      actions: range(maxGuestCount + 1).map((count) => ({
        label: t('guests.option', { count }),
        description: 1 + count > ownSeatCount + countFreeSeats(event) ? waitlistHint : undefined,
        isSelected: selectedStatus === 'going' && count === rsvp?.guestCount,
        onPress: () => setRsvp('going', count),
      })),
    });
  }

  /** Prompts only if a new `going` RSVP would not restore the member's seat or position. */
  async function confirmRelease(): Promise<boolean> {
    if (selectedStatus !== 'going' || (!isPastDeadline && !event.occupancy?.waitlistCount))
      return true;
    return confirm({
      title: t('release.title'),
      message: t(isPastDeadline ? 'release.closed' : 'release.full'),
      confirmLabel: t('release.confirm'),
      cancelLabel: t('release.cancel'),
      isDestructive: true,
    });
  }

  async function selectStatus(status: RsvpStatus): Promise<void> {
    if (status === selectedStatus) return;
    if (status === 'going' && maxGuestCount > 0) chooseGuestCount();
    else if (await confirmRelease()) setRsvp(status);
  }

  return {
    rsvp,
    selectedStatus,
    restriction,
    deadline,
    isPastDeadline,
    canChangeGuests: selectedStatus === 'going' && maxGuestCount > 0,
    selectStatus,
    chooseGuestCount,
  };
}
