import {
  toEventPeriod,
  toIsoDate,
  type NotificationRequest,
  type OrganizationEvent,
  type SeriesScope,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';
import { listAudience } from '../notifications/readRecipients';
import type { EventSave } from './series/planSeries';

/** In order of precedence: a notification names the first that changed. */
const NOTIFIED_FIELDS = ['startsAt', 'endsAt', 'location'] as const;
/** Keeps a queued notification below half of Firestore's size limit. */
const MAX_NAMED_RECIPIENT_COUNT = 5000;

type Origin = Pick<NotificationRequest, 'actorId' | 'groupId'>;

/** Queues for each member only the first of `notifications` whose audience they are in. */
async function enqueueOncePerMember(
  context: FunctionsContext,
  transaction: Transaction,
  notifications: NotificationRequest[],
): Promise<void> {
  if (notifications.length === 1 && notifications[0]) {
    enqueueNotification(context, transaction, notifications[0]);
    return;
  }
  const audiences = await Promise.all(
    notifications.map(({ audience }) => listAudience(context, audience)),
  );
  const notifiedIds = new Set<string>();
  for (const [index, notification] of notifications.entries()) {
    const recipientIds = (audiences[index] ?? []).filter((id) => !notifiedIds.has(id));
    for (const id of recipientIds) notifiedIds.add(id);
    for (const memberIds of chunk(recipientIds, MAX_NAMED_RECIPIENT_COUNT))
      enqueueNotification(context, transaction, {
        ...notification,
        audience: { type: 'members', memberIds },
      });
  }
}

/** An ended event counts as new if it gets another start, or had ended before `createdAt`. */
function isNewEvent({ stored, fields }: EventSave, createdAt: number, nowMs: number): boolean {
  return (
    stored === null ||
    stored.endsAt <= createdAt ||
    (stored.endsAt <= nowMs && stored.startsAt !== toEventPeriod(fields).startsAt)
  );
}

/**
 * Queues one `eventCreated` for a new event or series, by its first upcoming date, or otherwise
 * `eventChanged`. An ended event notifies nobody. `createdAt` is that of the first of `saves`.
 */
export async function enqueueSaveNotifications(
  context: FunctionsContext,
  transaction: Transaction,
  { saves, createdAt, ...origin }: Origin & { saves: EventSave[]; createdAt: number },
): Promise<void> {
  const nowMs = Date.now();
  const { groupId } = origin;
  const upcoming = saves.filter(({ fields }) => toEventPeriod(fields).endsAt > nowMs);
  const untilDate = saves[0]?.stored?.series?.recurrence.untilDate;
  const isSeriesRunning = untilDate !== undefined && untilDate >= toIsoDate(nowMs);
  if (
    upcoming[0] &&
    !isSeriesRunning &&
    upcoming.every((save) => isNewEvent(save, createdAt, nowMs))
  ) {
    enqueueNotification(context, transaction, {
      ...origin,
      type: 'eventCreated',
      parameters: { eventId: upcoming[0].id },
      audience: groupId === null ? { type: 'everyone' } : { type: 'group', groupId },
    });
    return;
  }
  const changes = upcoming.flatMap(({ id: eventId, stored, fields }) => {
    const after = { ...fields, ...toEventPeriod(fields) };
    const field = NOTIFIED_FIELDS.find((name) => stored !== null && stored[name] !== after[name]);
    return field ? [{ eventId, field }] : [];
  });
  await enqueueOncePerMember(
    context,
    transaction,
    changes.map((change, index) => ({
      ...origin,
      type: 'eventChanged',
      parameters: { ...change, scope: index < changes.length - 1 ? 'following' : 'single' },
      audience: { type: 'attendees', eventId: change.eventId },
    })),
  );
}

/** With `following`, one notification tells a member that no later date takes place either. */
export async function enqueueCancellationNotifications(
  context: FunctionsContext,
  transaction: Transaction,
  { events, scope, actorId }: { events: OrganizationEvent[]; scope: SeriesScope; actorId: string },
): Promise<void> {
  const notifications = events.map(({ id: eventId, groupId }): NotificationRequest => ({
    type: 'eventCancelled',
    parameters: { eventId, scope },
    audience: { type: 'attendees', eventId },
    actorId,
    groupId,
  }));
  if (scope === 'following') return enqueueOncePerMember(context, transaction, notifications);
  for (const notification of notifications) enqueueNotification(context, transaction, notification);
}
