import type { Firestore } from 'firebase-admin/firestore';
import { readGroup } from '../groups/groupQueries';

/** Returns true if every member may read the posts of `groupId`, which is null for news. */
export async function isVisibleToAllMembers(
  firestore: Firestore,
  groupId: string | null,
): Promise<boolean> {
  if (groupId === null) return true;
  const group = await readGroup(firestore, groupId);
  return group?.visibility === 'public';
}
