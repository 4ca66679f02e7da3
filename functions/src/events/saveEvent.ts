import { collections, DomainError, eventSchema, toEventPeriod } from '@clubroom/domain';
import { mapValues, omit } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendEventPush } from './sendEventPush';

export async function saveEvent(
  context: FunctionsContext,
  { caller, input: { eventId, fields } }: CallableInvocation<'saveEvent'>,
): Promise<void> {
  const reference = context.firestore.doc(collections.events.getDocumentPath(eventId));
  const details = omit(fields, ['start', 'end']);
  const period = toEventPeriod(fields);

  const before = await context.firestore.runTransaction(async (transaction) => {
    const storedEvent = parseDocument(await transaction.get(reference), eventSchema);
    if (storedEvent?.cancelledAt) throw new DomainError('event_cancelled', `eventId ${eventId}`);
    const data = {
      ...details,
      ...mapValues(period, toTimestamp),
      updatedAt: FieldValue.serverTimestamp(),
    };
    if (storedEvent) {
      transaction.update(reference, data);
    } else {
      const rsvpCounts = { going: 0, maybe: 0, no: 0 };
      transaction.create(reference, {
        ...data,
        createdBy: caller.id,
        cancelledAt: null,
        rsvpCounts,
      });
    }
    return storedEvent;
  });

  const event = { id: eventId, ...details, ...period };
  if (before === null) {
    await sendEventPush(context, event, 'created', caller.id);
  } else if (before.startsAt !== event.startsAt || before.endsAt !== event.endsAt) {
    await sendEventPush(context, event, 'rescheduled', caller.id);
  } else if (before.location !== event.location) {
    await sendEventPush(context, event, 'relocated', caller.id);
  }
}
