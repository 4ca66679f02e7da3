import { canManageEvent, type EventMessage, type OrganizationEvent } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rsvpsApi } from '../../../../api/rsvps.api';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { LinkedText } from '../../../../components/common/LinkedText';
import { useMemberLookup } from '../../../../hooks/members/useMemberLookup';
import { useAccount } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useDialogs } from '../../../../hooks/useDialogs';
import { useNow } from '../../../../hooks/useNow';
import { useSubscription } from '../../../../hooks/useSubscription';
import { selectPendingPayloads } from '../../../../store/outbox/pendingPayloads';
import { createStyles } from '../../../../theme';
import { formatRelativeTime } from '../../../../utils/formatDate';
import { showErrorToast } from '../../../../utils/toast';

/** The rules check the server's copy of the member's RSVP, so the query waits for a queued one. */
function useEventMessages(
  { id: eventId, groupId }: OrganizationEvent,
  isOrganizer: boolean,
): EventMessage[] {
  const rsvps = useSubscription(rsvpsApi.endpoints.listOwnRsvps, undefined).value;
  const rsvp = rsvps?.find((candidate) => candidate.eventId === eventId);
  const isRsvpQueued = useAppSelector((state) =>
    selectPendingPayloads(state, 'setRsvp').some((payload) => payload.eventId === eventId),
  );
  const canRead = isOrganizer || (!!rsvp && rsvp.status !== 'no' && !isRsvpQueued);
  return (
    useSubscription(
      rsvpsApi.endpoints.listEventMessages,
      canRead ? { eventId, groupId } : skipToken,
    ).value ?? []
  );
}

export function EventMessages({ event }: { event: OrganizationEvent }): ReactElement | null {
  const { t } = useTranslation(undefined, { keyPrefix: 'rsvps.messages' });
  const styles = useStyles();
  const { confirm } = useDialogs();
  const getMember = useMemberLookup();
  const nowMs = useNow();
  const isOrganizer = canManageEvent(useAccount(), event);
  const messages = useEventMessages(event, isOrganizer);
  const [isExpanded, setIsExpanded] = useState(false);
  const [deleteEventMessage] = rsvpsApi.useDeleteEventMessageMutation();
  if (messages.length === 0) return null;

  async function confirmDeletion({ id, text }: EventMessage): Promise<void> {
    const options = { title: t('deleteTitle'), message: text, confirmLabel: t('delete') };
    if (await confirm({ ...options, isDestructive: true }))
      await deleteEventMessage({ eventId: event.id, eventMessageId: id }).unwrap();
  }

  return (
    <View style={styles.box}>
      <AppText role="heading" aria-level={3} variant="small" weight="semibold" color="primaryText">
        {t('title')}
      </AppText>
      {(isExpanded ? messages : messages.slice(0, 1)).map((message) => (
        <View key={message.id} style={styles.message}>
          <View style={styles.texts}>
            <LinkedText text={message.text} shouldLinkEmails selectable />
            <AppText variant="caption" color="textSecondary">
              {t('byline', {
                name: getMember(message.authorId).displayName,
                time: formatRelativeTime(message.createdAt, nowMs),
              })}
            </AppText>
          </View>
          {isOrganizer && (
            <IconButton
              icon="trash-outline"
              size="md"
              label={t('delete')}
              requiresConnection
              onPress={() => confirmDeletion(message).catch(showErrorToast)}
            />
          )}
        </View>
      ))}
      {!isExpanded && messages.length > 1 && (
        <Button
          label={t('showEarlier', { count: messages.length - 1 })}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  box: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primarySoft,
  },
  message: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
}));
