import type { CollectionDefinition } from '@clubroom/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { queryCollection } from '../collections/queryByField';

export function queryByEvent(
  firestore: Firestore,
  collection: CollectionDefinition,
  eventId: string,
): Query {
  return queryCollection(firestore, collection).where('eventId', '==', eventId);
}
