import { collections, type RsvpChoice } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from './admin';

/** Stores an RSVP as the app writes it. */
export function storeRsvp(eventId: string, memberId: string, choice: Partial<RsvpChoice> = {}) {
  return adminFirestore.doc(collections.rsvps.getDocumentPath(eventId, memberId)).set({
    eventId,
    memberId,
    status: 'going',
    guestCount: 0,
    answeredAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
    ...choice,
  });
}
