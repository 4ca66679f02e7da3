import { collections, groupSchema } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

/** Returns true if every member may read the posts of `groupId`, which is null for news. */
export async function isVisibleToAllMembers(
  firestore: Firestore,
  groupId: string | null,
): Promise<boolean> {
  if (groupId === null) return true;
  const group = parseDocument(
    await firestore.doc(collections.groups.getDocumentPath(groupId)).get(),
    groupSchema,
  );
  return group?.visibility === 'public';
}
