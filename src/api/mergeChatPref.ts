import { collections } from '@clubroom/domain';
import {
  doc,
  serverTimestamp,
  setDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';

/** Two devices that change different fields keep both changes. */
export function mergeChatPref(
  firestore: Firestore,
  memberId: string,
  changes: DocumentData & { channelId: string },
): Promise<void> {
  return setDoc(
    doc(firestore, collections.chatPrefs.getDocumentPath(memberId, changes.channelId)),
    { ...changes, memberId, updatedAt: serverTimestamp() },
    { merge: true },
  );
}
