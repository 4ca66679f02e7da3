import {
  collections,
  DomainError,
  isDocumentOf,
  parseMediaUrl,
  type CollectionDefinition,
} from '@clubroom/domain';
import { cloneDeepWith, compact, pick } from 'es-toolkit';
import { FieldPath, Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { queryByField } from '../collections/queryByField';
import { listUploadUrls } from '../collections/uploadReferences';
import type { CallableHandler } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { isWithheldAfterMove, RECORD_DESCRIBERS, type ExportRecord } from './exportPolicies';

export const EXPORT_PAGE_SIZE = 500;

async function readOwnPage(
  { firestore }: FunctionsContext,
  collection: CollectionDefinition,
  memberId: string,
  cursor: string | null,
): Promise<QueryDocumentSnapshot[]> {
  const { dataExport, containerId } = collection;
  const segmentCount = containerId === null ? 2 : 4;
  if (cursor && !(isDocumentOf(collection, cursor) && cursor.split('/').length === segmentCount))
    throw new DomainError('invalid_input', `cursor is not a document of ${collection.id}`);
  const [query] = dataExport
    ? await queryByField(firestore, collection, dataExport.ownerField, memberId)
    : [];
  if (query === undefined) return [];
  const page = query.orderBy(FieldPath.documentId()).limit(EXPORT_PAGE_SIZE);
  return (await (cursor ? page.startAfter(firestore.doc(cursor)) : page).get()).docs;
}

/** Returns a download link for each file of `memberId` in `urls`, by its reference. */
async function signOwnFiles(
  { objectStorage }: FunctionsContext,
  memberId: string,
  urls: string[],
): Promise<Record<string, string>> {
  const downloadUrls: Record<string, string> = {};
  for (const url of urls) {
    const object = parseMediaUrl(url);
    if (object?.memberId === memberId)
      downloadUrls[url] = await objectStorage.signDownload(object.objectKey);
  }
  return downloadUrls;
}

function createRecord(
  { dataExport }: CollectionDefinition,
  snapshot: QueryDocumentSnapshot,
): ExportRecord {
  const data: ExportRecord = { id: snapshot.id, ...snapshot.data() };
  return cloneDeepWith(dataExport?.fields ? pick(data, dataExport.fields) : data, (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : undefined,
  );
}

export const exportOwnData: CallableHandler<'exportOwnData'> = async (
  context,
  { input: { collectionName, cursor }, caller },
) => {
  const { firestore } = context;
  const collection: CollectionDefinition = collections[collectionName];
  const snapshots = await readOwnPage(context, collection, caller.id, cursor);
  const records = await Promise.all(
    snapshots.map(async (snapshot) => {
      if (await isWithheldAfterMove(firestore, caller, collection, snapshot)) return null;
      const record = createRecord(collection, snapshot);
      const urls = collection.dataExport?.fields ? [] : listUploadUrls(collection, snapshot);
      if (urls.length > 0) record.downloadUrls = await signOwnFiles(context, caller.id, urls);
      return RECORD_DESCRIBERS[collectionName]?.(firestore, caller, record) ?? record;
    }),
  );
  const nextCursor = snapshots[EXPORT_PAGE_SIZE - 1]?.ref.path ?? null;
  return { records: compact(records), nextCursor };
};
