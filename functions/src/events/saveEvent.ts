import {
  collections,
  DomainError,
  eventFieldsSchema,
  eventSchema,
  toEventFields,
  toEventPeriod,
} from '@clubroom/domain';
import { mapValues, omit } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { mergeEdit } from '../core/mergeEdit';
import { planPollEventLink } from '../polls/planPollEventLink';
import { updateAllocations } from '../rsvps/updateAllocations';
import { assertCanSaveEvent } from './assertCanSaveEvent';
import { hasSameContent } from './eventContent';
import { enqueueCancellationNotifications, enqueueSaveNotifications } from './eventNotifications';
import { assertUploadsAllowed, replaceEventUploads } from './eventUploads';
import { readManagedEvent } from './readEvent';
import { planSeries, type SeriesPlan } from './series/planSeries';
import { readSiblings, removeOccurrences, writeSeriesLinks } from './series/storedSeries';

/** Each save can notify a whole group. */
const MAX_GROUP_ADMIN_SAVES_PER_HOUR = 60;

function writeEvents(
  firestore: Firestore,
  transaction: Transaction,
  saves: SeriesPlan['saves'],
  { actorId, groupId }: { actorId: string; groupId: string | null },
): void {
  for (const { id, stored, fields, series } of saves) {
    const reference = firestore.doc(collections.events.getDocumentPath(id));
    const data = {
      ...omit(fields, ['start', 'end', 'recurrence']),
      ...mapValues(toEventPeriod(fields), toTimestamp),
      ...replaceEventUploads(firestore, transaction, stored, fields),
      series,
      updatedAt: FieldValue.serverTimestamp(),
      revisedAt: FieldValue.serverTimestamp(),
    };
    if (stored) {
      const authorship = hasSameContent(stored, fields) ? {} : { editedBy: actorId };
      transaction.update(reference, { ...data, ...authorship });
    } else {
      const rsvpCounts = { going: 0, maybe: 0, no: 0 };
      transaction.create(reference, {
        ...data,
        groupId,
        createdBy: actorId,
        cancelledAt: null,
        rsvpCounts,
      });
    }
  }
}

export async function saveEvent(
  context: FunctionsContext,
  { caller, input }: CallableInvocation<'saveEvent'>,
): Promise<void> {
  const { firestore } = context;
  const { eventId, baseline, scope } = input;
  if (!caller.isOrganizationAdmin)
    await consumeRateLimit(context, `eventSaves_${caller.id}`, MAX_GROUP_ADMIN_SAVES_PER_HOUR);

  const editedEvents = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(
      firestore.doc(collections.events.getDocumentPath(eventId)),
    );
    const stored = parseDocument(snapshot, eventSchema);
    if (baseline) await readManagedEvent(firestore, caller, eventId, transaction);
    const { groupId } = stored ?? input;
    await assertCanSaveEvent(context, caller, { groupId, isNew: stored === null });
    if (stored?.cancelledAt) throw new DomainError('event_cancelled', `eventId=${eventId}`);
    const fields = mergeEdit(input.fields, stored && toEventFields(stored), baseline);
    if (!eventFieldsSchema.safeParse(fields).success) {
      throw new DomainError('edit_conflict', `merged schedule is invalid: eventId=${eventId}`);
    }
    await assertUploadsAllowed(firestore, caller, stored, fields);
    const siblings = await readSiblings(firestore, transaction, stored, scope);
    const plan = await planSeries({ id: eventId, stored, fields }, scope, siblings);
    if (stored && plan.saves.some((save) => save.stored === null))
      await assertCanSaveEvent(context, caller, { groupId, isNew: true });
    const writePollLink = stored
      ? null
      : await planPollEventLink(context, transaction, caller, input);

    const origin = { actorId: caller.id, groupId };
    const cancelledEvents = await removeOccurrences(firestore, transaction, plan.removals);
    writeEvents(firestore, transaction, plan.saves, origin);
    writeSeriesLinks(firestore, transaction, plan.links);
    writePollLink?.();
    await enqueueSaveNotifications(context, transaction, {
      ...origin,
      saves: plan.saves,
      createdAt: snapshot.createTime?.toMillis() ?? 0,
    });
    await enqueueCancellationNotifications(context, transaction, {
      actorId: caller.id,
      events: cancelledEvents,
      scope: cancelledEvents.every(
        ({ series }) => series.date > (fields.recurrence?.untilDate ?? ''),
      )
        ? 'following'
        : 'single',
    });
    return stored ? [stored, ...siblings.later] : [];
  });
  await Promise.all(editedEvents.map(({ id }) => updateAllocations(firestore, id)));
}
