import { collections, groupSchema, type Group } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument, parseDocuments } from '../core/documents';

/** Applies no access check. */
export async function readGroup(firestore: Firestore, groupId: string): Promise<Group | null> {
  const snapshot = await firestore.doc(collections.groups.getDocumentPath(groupId)).get();
  return parseDocument(snapshot, groupSchema);
}

/** Includes hidden and archived groups. */
export async function readAllGroups(firestore: Firestore): Promise<Group[]> {
  const { docs } = await firestore.collection(collections.groups.getPath()).get();
  return parseDocuments(docs, groupSchema);
}
