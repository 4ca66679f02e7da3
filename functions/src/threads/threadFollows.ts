import { collections, getThreadFields, threadFollowSchema, type ThreadKey } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { ignoreAlreadyExists, readDocuments } from '../core/documents';

/** Makes `memberId` a follower of `thread`, unless they have stopped following it. */
export async function addFollower(
  firestore: Firestore,
  thread: ThreadKey,
  memberId: string,
): Promise<void> {
  await firestore
    .doc(collections.threadFollows.getDocumentPath(thread.id, memberId))
    .create({ ...getThreadFields(thread), memberId, isFollowing: true })
    .catch(ignoreAlreadyExists);
}

/** Lists those of `memberIds` who have stopped following `thread`. */
export async function readUnfollowerIds(
  firestore: Firestore,
  thread: ThreadKey,
  memberIds: string[],
): Promise<string[]> {
  const paths = memberIds.map((id) => collections.threadFollows.getDocumentPath(thread.id, id));
  return (await readDocuments(firestore, paths, threadFollowSchema))
    .filter(({ isFollowing }) => !isFollowing)
    .map(({ memberId }) => memberId);
}
