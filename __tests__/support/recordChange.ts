import type { DocumentReference } from 'firebase-admin/firestore';
import type { DocumentChange } from '../../functions/src/core/documents';

/** Runs `write` and returns what a trigger on `reference` would receive for it. */
export async function recordChange(
  reference: DocumentReference,
  write: (reference: DocumentReference) => Promise<unknown>,
): Promise<DocumentChange> {
  const before = await reference.get();
  await write(reference);
  return { before, after: await reference.get() };
}

/** Returns what a trigger would have received if `reference` had just been created. */
export async function readCreationChange(reference: DocumentReference): Promise<DocumentChange> {
  return { before: await reference.parent.doc().get(), after: await reference.get() };
}
