import {
  collections,
  DomainError,
  getNoticeRecipient,
  mailDeliverySchema,
  noticeConfirmationSchema,
  officialNoticeSchema,
  type NoticeRecipient,
  type OfficialNotice,
  type RosterListEntry,
} from '@clubroom/domain';
import { compact, keyBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument, readSnapshots } from '../core/documents';
import { listConfirmationPaths } from './noticeConfirmations';

export async function readNotice(firestore: Firestore, postId: string): Promise<OfficialNotice> {
  const snapshot = await firestore.doc(collections.officialNotices.getDocumentPath(postId)).get();
  const notice = parseDocument(snapshot, officialNoticeSchema);
  if (notice === null) throw new DomainError('not_found', `notice not found: postId=${postId}`);
  return notice;
}

/** Costs one read for each of `entries` and each mailing, and up to two for its confirmation. */
export async function readNoticeRecipients(
  firestore: Firestore,
  { id: postId, mailingIds }: Pick<OfficialNotice, 'id' | 'mailingIds'>,
  entries: RosterListEntry[],
): Promise<NoticeRecipient[]> {
  const listDeliveryPaths = (entry: RosterListEntry): string[] =>
    mailingIds.map((mailingId) => collections.mailDeliveries.getDocumentPath(mailingId, entry.id));
  const paths = entries.flatMap((entry) => [
    ...listDeliveryPaths(entry),
    ...listConfirmationPaths(postId, entry),
  ]);
  const snapshotsByPath = keyBy(await readSnapshots(firestore, paths), ({ ref }) => ref.path);
  const nowMs = Date.now();
  return entries.flatMap((entry) => {
    const deliveries = listDeliveryPaths(entry).map((path) =>
      parseDocument(snapshotsByPath[path], mailDeliverySchema),
    );
    const [confirmation = null] = compact(
      listConfirmationPaths(postId, entry).map((path) =>
        parseDocument(snapshotsByPath[path], noticeConfirmationSchema),
      ),
    );
    return getNoticeRecipient(entry, deliveries, confirmation, nowMs) ?? [];
  });
}
