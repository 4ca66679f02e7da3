import { collections, UPLOAD_RETENTION_MS } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { queryMemberUploads, settleReleasedUploads, settleUploads } from './pendingUploads';

/** Also bounds the number of members that are processed at once. */
const PAGE_SIZE = 50;

/** Deletes the objects that `memberId` uploaded before `cutoffMs` and that no document refers to. */
export function sweepMemberUploads(
  context: FunctionsContext,
  memberId: string,
  cutoffMs: number,
): Promise<void> {
  const query = queryMemberUploads(context.firestore, memberId);
  return settleUploads(context, memberId, query, ({ createdAt }) => createdAt < cutoffMs);
}

async function forEachUploader(
  query: Query,
  settleMember: (memberId: string) => Promise<void>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    await Promise.all(uniq(docs.map((upload) => String(upload.get('memberId')))).map(settleMember));
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Deletes every unreferenced object that was released, or uploaded `UPLOAD_RETENTION_MS` ago. */
export async function sweepUploads(context: FunctionsContext): Promise<void> {
  const uploads = context.firestore.collection(collections.pendingUploads.getPath());
  const cutoffMs = Date.now() - UPLOAD_RETENTION_MS;
  await forEachUploader(uploads.orderBy('releasedAt'), (memberId) =>
    settleReleasedUploads(context, memberId),
  );
  await forEachUploader(uploads.where('createdAt', '<', toTimestamp(cutoffMs)), (memberId) =>
    sweepMemberUploads(context, memberId, cutoffMs),
  );
}
