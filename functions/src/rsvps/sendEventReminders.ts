import {
  collections,
  createZonedMoment,
  DAY_MS,
  eventSchema,
  getRsvpDeadline,
  HOUR_MS,
  MAX_DEADLINE_HOURS,
  timestampSchema,
  type NotificationRequest,
} from '@clubroom/domain';
import { clamp, uniqBy } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';

/** In the event's time zone. */
const REMINDER_HOURS = { min: 9, max: 19 };
/** Exceeds the interval between any reminder and its target. */
const MAX_LEAD_MS = 2 * DAY_MS;

/** Returns the hour of `targetMs` on the day before, moved into `REMINDER_HOURS`. */
function getReminderTime(targetMs: number, timezone: string): number {
  const time = createZonedMoment(targetMs, timezone).subtract(1, 'day');
  return time
    .hour(clamp(time.hour(), REMINDER_HOURS.min, REMINDER_HOURS.max))
    .startOf('hour')
    .valueOf();
}

/** A reminder is due again after a postponement, and never if it would precede the event's creation. */
function listDueReminders(snapshot: DocumentSnapshot, nowMs: number): NotificationRequest[] {
  const event = parseDocument(snapshot, eventSchema);
  if (event?.cancelledAt !== null) return [];
  const { id: eventId, groupId } = event;
  const reminders = [
    { type: 'eventReminder', audienceType: 'seated', targetMs: event.startsAt },
    { type: 'rsvpReminder', audienceType: 'unanswered', targetMs: getRsvpDeadline(event) },
  ] as const;
  return reminders
    .filter(({ type, targetMs }) => {
      if (targetMs === null || targetMs <= nowMs) return false;
      const reminderMs = getReminderTime(targetMs, event.timezone);
      const remindedAt = timestampSchema.parse(
        snapshot.get(`remindedAt.${type}`) ?? snapshot.createTime,
      );
      return remindedAt < reminderMs && reminderMs <= nowMs;
    })
    .map(({ type, audienceType }) => ({
      type,
      parameters: { eventId },
      audience: { type: audienceType, eventId },
      actorId: null,
      groupId,
    }));
}

function enqueueReminders(
  firestore: Firestore,
  { ref }: DocumentSnapshot,
  nowMs: number,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    for (const reminder of listDueReminders(await transaction.get(ref), nowMs)) {
      transaction.update(ref, {
        [`remindedAt.${reminder.type}`]: toTimestamp(nowMs),
        updatedAt: FieldValue.serverTimestamp(),
      });
      enqueueNotification({ firestore }, transaction, reminder);
    }
  });
}

/** Reminds seated members the day before an event, and those without an RSVP the day before its deadline. */
export async function sendEventReminders(
  { firestore }: FunctionsContext,
  nowMs = Date.now(),
): Promise<void> {
  const queryStartingWithin = (durationMs: number) =>
    firestore
      .collection(collections.events.getPath())
      .where('startsAt', '>', toTimestamp(nowMs))
      .where('startsAt', '<', toTimestamp(nowMs + durationMs))
      .orderBy('startsAt');
  const results = await Promise.all([
    queryStartingWithin(MAX_LEAD_MS).get(),
    queryStartingWithin(MAX_LEAD_MS + MAX_DEADLINE_HOURS * HOUR_MS)
      .where('rsvpSettings.deadlineHours', '>', 0)
      .get(),
  ]);
  for (const snapshot of uniqBy(
    results.flatMap(({ docs }) => docs),
    ({ id }) => id,
  )) {
    if (listDueReminders(snapshot, nowMs).length > 0)
      await enqueueReminders(firestore, snapshot, nowMs);
  }
}
