import {
  countFreeSeats,
  getEventPhase,
  isEventOpen,
  RSVP_STATUSES,
  type OrganizationEvent,
  type RsvpState,
  type RsvpStatus,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '../../../../components/common/ActionBar';
import { AppText } from '../../../../components/common/AppText';
import { Chip } from '../../../../components/common/Chip';
import { StatusText } from '../../../../components/common/StatusText';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useNow } from '../../../../hooks/useNow';
import { i18n } from '../../../../i18n';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../../theme';
import { formatDateTime } from '../../../../utils/formatDate';
import { RsvpOption } from './RsvpOption';
import { useRsvpControls, type RsvpControls } from './useRsvpControls';

function formatOwnState(
  { rsvpSettings }: OrganizationEvent,
  { rsvp, deadline, isPastDeadline, canChangeGuests }: RsvpControls,
): string | null {
  switch (rsvp?.status) {
    case 'pending':
      return i18n.t('rsvps.own.pending');
    case 'waitlisted':
      return i18n.t('rsvps.own.waitlisted', { position: String(rsvp.waitlistPosition) });
    case 'going':
      if (rsvp.waitingGuestCount > 0)
        return i18n.t('rsvps.own.waitingGuests', { count: rsvp.waitingGuestCount });
      if (rsvpSettings.capacity !== null) return i18n.t('rsvps.own.seated');
      return canChangeGuests ? i18n.t('rsvps.own.going') : null;
    default:
      if (deadline === null || (rsvp?.status === 'no' && !isPastDeadline)) return null;
      return i18n.t(`rsvps.own.${isPastDeadline ? 'deadlinePassed' : 'deadline'}`, {
        time: formatDateTime(deadline),
      });
  }
}

function getOptionLabel(
  event: OrganizationEvent,
  rsvp: RsvpState | null,
  status: RsvpStatus,
): string {
  if (status !== 'going' || rsvp?.status === 'going') return i18n.t(`rsvps.options.${status}`);
  if (rsvp?.status === 'waitlisted') return i18n.t('rsvps.options.waitlisted');
  return i18n.t(`rsvps.options.${countFreeSeats(event) === 0 ? 'joinWaitlist' : 'going'}`);
}

export function RsvpBar({ event }: { event: OrganizationEvent }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const phase = getEventPhase(event, useNow());
  const controls = useRsvpControls(event);
  const { rsvp, selectedStatus, restriction, isPastDeadline } = controls;
  if (!isEventOpen(phase)) return null;
  if (restriction) {
    return (
      <ActionBar>
        <AppText variant="small" color="textSecondary" isCentered>
          {t(`rsvps.own.${restriction}`)}
        </AppText>
      </ActionBar>
    );
  }

  const stateText = formatOwnState(event, controls);
  const guests = rsvp?.guestCount ? t('rsvps.guests.count', { count: rsvp.guestCount }) : undefined;
  return (
    <ActionBar>
      {stateText !== null && (
        <View style={styles.state}>
          <StatusText
            variant="small"
            weight="semibold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.stateText}
          >
            {stateText}
          </StatusText>
          {controls.canChangeGuests && (
            <Chip
              label={guests ?? t('rsvps.guests.add')}
              aria-label={guests && t('rsvps.guests.change', { guests })}
              icon="person-add-outline"
              isTinted
              disabled={!isOnline}
              onPress={controls.chooseGuestCount}
            />
          )}
        </View>
      )}
      <View role="radiogroup" aria-label={t('rsvps.question')} style={styles.options}>
        {RSVP_STATUSES.map((status) => (
          <RsvpOption
            key={status}
            label={getOptionLabel(event, rsvp, status)}
            isSelected={status === selectedStatus}
            isFilled={status === (selectedStatus ?? 'going')}
            isWide={status === 'going'}
            disabled={!isOnline || (isPastDeadline && status !== 'no' && status !== selectedStatus)}
            onPress={() => void controls.selectStatus(status)}
          />
        ))}
      </View>
      {!isOnline && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('common.requiresConnection')}
        </AppText>
      )}
    </ActionBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stateText: { flex: 1 },
  options: { flexDirection: 'row', gap: spacing.sm },
}));
