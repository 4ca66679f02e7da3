import {
  collections,
  DomainError,
  eventFieldsSchema,
  eventSchema,
  toEventFields,
  toEventPeriod,
  type NotificationRequest,
  type OrganizationEvent,
} from '@clubroom/domain';
import { mapValues, omit } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { mergeEdit } from '../core/mergeEdit';
import { enqueueNotification } from '../notifications/notificationQueue';
import { assertCanSaveEvent } from './assertCanSaveEvent';
import { assertUploadsAllowed, replaceEventUploads } from './eventUploads';

/** Each save can notify a whole group. */
const MAX_GROUP_ADMIN_SAVES_PER_HOUR = 60;
/** In order of precedence: a notification names the first that changed. */
const NOTIFIED_FIELDS = ['startsAt', 'endsAt', 'location'] as const;

type NotifiedFields = Pick<OrganizationEvent, (typeof NOTIFIED_FIELDS)[number]>;

/**
 * Everyone is notified of a new event, and of an ended one that gets a new start or had ended
 * before `createdAt`. Attendees are notified of a change. An ended event notifies nobody.
 */
function createNotification(
  eventId: string,
  before: (NotifiedFields & { createdAt: number }) | null,
  after: NotifiedFields,
  origin: { actorId: string; groupId: string | null },
): NotificationRequest | null {
  const nowMs = Date.now();
  if (after.endsAt <= nowMs) return null;
  const { groupId } = origin;
  if (
    before === null ||
    before.endsAt <= before.createdAt ||
    (before.endsAt <= nowMs && before.startsAt !== after.startsAt)
  ) {
    return {
      ...origin,
      type: 'eventCreated',
      parameters: { eventId },
      audience: groupId === null ? { type: 'everyone' } : { type: 'group', groupId },
    };
  }
  const field = NOTIFIED_FIELDS.find((name) => before[name] !== after[name]);
  if (field === undefined) return null;
  return {
    ...origin,
    type: 'eventChanged',
    parameters: { eventId, field },
    audience: { type: 'attendees', eventId },
  };
}

export async function saveEvent(
  context: FunctionsContext,
  { caller, input }: CallableInvocation<'saveEvent'>,
): Promise<void> {
  const { firestore } = context;
  const { eventId, fields, baseline } = input;
  const reference = firestore.doc(collections.events.getDocumentPath(eventId));
  if (!caller.isOrganizationAdmin)
    await consumeRateLimit(context, `eventSaves_${caller.id}`, MAX_GROUP_ADMIN_SAVES_PER_HOUR);

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedEvent = parseDocument(snapshot, eventSchema);
    const { groupId } = storedEvent ?? input;
    await assertCanSaveEvent(context, caller, { groupId, isNew: storedEvent === null });
    if (storedEvent?.cancelledAt) throw new DomainError('event_cancelled', `eventId=${eventId}`);
    const mergedFields = mergeEdit(fields, storedEvent && toEventFields(storedEvent), baseline);
    if (!eventFieldsSchema.safeParse(mergedFields).success) {
      throw new DomainError('edit_conflict', `merged schedule is invalid: eventId=${eventId}`);
    }
    await assertUploadsAllowed(firestore, caller, storedEvent, mergedFields);
    const details = omit(mergedFields, ['start', 'end']);
    const period = toEventPeriod(mergedFields);
    const data = {
      ...details,
      ...mapValues(period, toTimestamp),
      ...replaceEventUploads(firestore, transaction, storedEvent, mergedFields),
      updatedAt: FieldValue.serverTimestamp(),
    };
    if (storedEvent) {
      transaction.update(reference, { ...data, editedBy: caller.id });
    } else {
      const rsvpCounts = { going: 0, maybe: 0, no: 0 };
      transaction.create(reference, {
        ...data,
        groupId,
        createdBy: caller.id,
        cancelledAt: null,
        rsvpCounts,
      });
    }
    const notification = createNotification(
      eventId,
      storedEvent && { ...storedEvent, createdAt: snapshot.createTime?.toMillis() ?? 0 },
      { ...details, ...period },
      { actorId: caller.id, groupId },
    );
    if (notification) enqueueNotification(context, transaction, notification);
  });
}
