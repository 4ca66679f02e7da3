import { COLLECTION_DEFINITIONS, type CollectionDefinition } from '@clubroom/domain';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

/** Returns a query for every document of `collection`, in any container. */
export function queryCollection(
  firestore: Firestore,
  { id, containerId }: CollectionDefinition,
): Query {
  return containerId === null ? firestore.collection(id) : firestore.collectionGroup(id);
}

/** Lists the paths of `collection`: for a subcollection, under the containers that name `memberId`. */
async function listCollectionPaths(
  firestore: Firestore,
  collection: CollectionDefinition,
  memberId: string,
): Promise<string[]> {
  const container = COLLECTION_DEFINITIONS.find(({ id }) => id === collection.containerId);
  if (container === undefined) return [collection.id];
  const paths: string[] = [];
  for (const field of Object.keys(container.memberFields ?? {})) {
    for (const query of await queryByField(firestore, container, field, memberId)) {
      const { docs } = await query.select().get();
      paths.push(...docs.map(({ ref }) => ref.collection(collection.id).path));
    }
  }
  return paths;
}

/** Returns queries for the documents of `collection` whose declared `field` holds `value`. */
export async function queryByField(
  firestore: Firestore,
  collection: CollectionDefinition,
  field: string,
  value: string,
): Promise<Query[]> {
  // A collection group cannot be filtered by document id.
  if (field === 'id') {
    const paths = await listCollectionPaths(firestore, collection, value);
    return paths.map((path) =>
      firestore.collection(path).where(FieldPath.documentId(), '==', value),
    );
  }
  const documents = queryCollection(firestore, collection);
  return [documents.where(field, field.endsWith('Ids') ? 'array-contains' : '==', value)];
}
