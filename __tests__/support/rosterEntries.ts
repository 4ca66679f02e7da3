import type { RosterFields } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { adminFirestore } from './admin';

/** Lists a new address that has never signed in, and returns it. */
export async function addRosterAddress(fields: Partial<Omit<RosterFields, 'email'>> = {}) {
  const id = randomUUID();
  const email = `ada.${id}@example.org`;
  await adminFirestore.doc(`rosterEntries/${id}`).set({
    email,
    name: null,
    memberSince: null,
    membershipNumber: null,
    ...fields,
    memberId: null,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return email;
}
