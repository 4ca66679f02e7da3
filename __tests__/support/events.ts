import { eventSchema, type OrganizationEvent } from '@clubroom/domain';
import { mapValues, omit } from 'es-toolkit';
import { buildEvent } from '../builders/event';
import { adminFirestore } from './admin';

/** Stores an event without sending a push. */
export async function createTestEvent(
  overrides: Partial<OrganizationEvent> = {},
  firestore = adminFirestore,
) {
  const event = buildEvent(overrides);
  const data = mapValues(omit(event, ['id']), (value) =>
    typeof value === 'number' ? new Date(value) : value,
  );
  await firestore.doc(`events/${event.id}`).set(data);
  return event;
}

/** Every member sees the organization's events, so a test of the list starts without those of earlier tests. */
export function deleteAllEvents() {
  return adminFirestore.recursiveDelete(adminFirestore.collection('events'));
}

export async function readEvent(eventId: string) {
  const snapshot = await adminFirestore.doc(`events/${eventId}`).get();
  return eventSchema.parse({ ...snapshot.data(), id: eventId });
}
