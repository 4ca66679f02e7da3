import {
  COLLECTION_DEFINITIONS,
  getOwnedObjectKey,
  parseMediaUrl,
  type CollectionDefinition,
  type ObjectNamespace,
} from '@clubroom/domain';
import { compact, flattenObject, isString, pick } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { toTimestamp } from '../core/documents';
import { queryByField, queryCollection } from './queryByField';

/**
 * Lists the media references in the upload fields of `snapshot`, without those of a member other
 * than its declared uploader. It applies no schema, because a skipped document would count as
 * referring to no object, and its objects would be deleted.
 */
export function listUploadUrls(
  { uploads }: CollectionDefinition,
  snapshot: DocumentSnapshot,
): string[] {
  if (uploads === undefined) return [];
  const data: Record<string, unknown> = { ...snapshot.data(), id: snapshot.id };
  const { fields, uploaderField } = uploads;
  const uploaderIds = [uploaderField ?? []].flat().flatMap((field) => data[field]);
  return Object.values<unknown>(flattenObject(pick(data, fields)))
    .filter(isString)
    .filter((value) => {
      const object = parseMediaUrl(value);
      return object && (uploaderField === undefined || uploaderIds.includes(object.memberId));
    });
}

async function readCollectionUrls(
  firestore: Firestore,
  collection: CollectionDefinition,
  uploaderId: string,
  sinceMs: number,
): Promise<string[]> {
  if (collection.uploads === undefined) return [];
  const { fields, uploaderField, updateTimeField } = collection.uploads;
  const uploaderFields = [uploaderField ?? []].flat();
  const uploaderQueries = await Promise.all(
    uploaderFields.map((field) => queryByField(firestore, collection, field, uploaderId)),
  );
  const queries = uploaderField ? uploaderQueries.flat() : [queryCollection(firestore, collection)];
  const results = await Promise.all(
    queries.map((query) =>
      (updateTimeField ? query.where(updateTimeField, '>=', toTimestamp(sinceMs)) : query)
        .select(...fields, ...uploaderFields)
        .get(),
    ),
  );
  return results.flatMap(({ docs }) =>
    docs.flatMap((snapshot) => listUploadUrls(collection, snapshot)),
  );
}

/**
 * Returns the keys of the objects of `uploaderId` in `namespace` that a document refers to. It may
 * omit those uploaded before `sinceMs`. Keys, because several spellings of a URL name one object.
 */
export async function readReferencedObjectKeys(
  firestore: Firestore,
  namespace: ObjectNamespace,
  uploaderId: string,
  sinceMs: number,
): Promise<Set<string>> {
  const urls = await Promise.all(
    COLLECTION_DEFINITIONS.filter(
      ({ uploads }) => (uploads?.namespace ?? namespace) === namespace,
    ).map((collection) => readCollectionUrls(firestore, collection, uploaderId, sinceMs)),
  );
  return new Set(compact(urls.flat().map((url) => getOwnedObjectKey(url, namespace, uploaderId))));
}
