import { channelSchema, collections, type Channel } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

export async function readChannel(
  firestore: Firestore,
  channelId: string,
): Promise<Channel | null> {
  const snapshot = await firestore.doc(collections.channels.getDocumentPath(channelId)).get();
  return parseDocument(snapshot, channelSchema);
}
