import {
  canManageEvent,
  canSeeEvent,
  collections,
  DomainError,
  eventSchema,
  type Account,
  type OrganizationEvent,
} from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import { readGroup } from '../groups/groupQueries';

/** Applies no access check. */
export async function readEvent(
  firestore: Firestore,
  eventId: string,
  transaction?: Transaction,
): Promise<OrganizationEvent | null> {
  const reference = firestore.doc(collections.events.getDocumentPath(eventId));
  const event = parseDocument(await (transaction?.get(reference) ?? reference.get()), eventSchema);
  return event?.deletedAt ? null : event;
}

/** A missing and a forbidden event both return null, so the result reveals no hidden event. */
export async function readVisibleEvent(
  firestore: Firestore,
  caller: Account,
  eventId: string,
  transaction?: Transaction,
): Promise<OrganizationEvent | null> {
  const event = await readEvent(firestore, eventId, transaction);
  if (!event?.groupId || canSeeEvent(caller, event, null)) return event;
  return canSeeEvent(caller, event, await readGroup(firestore, event.groupId)) ? event : null;
}

/** Throws `not_found` unless `caller` sees the event, and `permission_denied` unless they manage it. */
export async function readManagedEvent(
  firestore: Firestore,
  caller: Account,
  eventId: string,
  transaction?: Transaction,
): Promise<OrganizationEvent> {
  const event = await readVisibleEvent(firestore, caller, eventId, transaction);
  if (event === null) throw new DomainError('not_found', `event not found: eventId=${eventId}`);
  if (!canManageEvent(caller, event))
    throw new DomainError('permission_denied', `caller must manage the event: eventId=${eventId}`);
  return event;
}
