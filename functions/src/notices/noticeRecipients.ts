import {
  collections,
  DomainError,
  getNoticeRecipient,
  mailDeliverySchema,
  NOTICE_STATUSES,
  noticeConfirmationSchema,
  officialNoticeSchema,
  removedRosterEntrySchema,
  type NoticeEntry,
  type NoticeRecipient,
  type OfficialNotice,
} from '@clubroom/domain';
import { compact, difference, keyBy, uniq } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { parseDocument, parseDocuments, readSnapshots, toTimestamp } from '../core/documents';
import { FORMER_MEMBER_NAME } from '../content/resolveMentionNames';
import { readRoster } from '../roster/rosterQueries';
import { listConfirmationPaths } from './noticeConfirmations';

type NoticeKey = Pick<OfficialNotice, 'id' | 'mailingIds'>;

const ANONYMOUS_ENTRY_FIELDS: Omit<NoticeEntry, 'id'> = {
  name: FORMER_MEMBER_NAME,
  email: '',
  memberId: null,
  memberSince: null,
  memberUntil: null,
  membershipNumber: null,
  endReason: 'left',
  isSuspended: false,
  isRemoved: true,
};

export async function readNotice(firestore: Firestore, postId: string): Promise<OfficialNotice> {
  const snapshot = await firestore.doc(collections.officialNotices.getDocumentPath(postId)).get();
  const notice = parseDocument(snapshot, officialNoticeSchema);
  if (notice === null) throw new DomainError('not_found', `notice not found: postId=${postId}`);
  return notice;
}

function listDeliveryPaths({ mailingIds }: NoticeKey, { id }: NoticeEntry): string[] {
  return mailingIds.map((mailingId) => collections.mailDeliveries.getDocumentPath(mailingId, id));
}

/** `snapshots` holds the deliveries and confirmations of `entries`. */
function buildRecipients(
  notice: NoticeKey,
  entries: NoticeEntry[],
  snapshots: DocumentSnapshot[],
): NoticeRecipient[] {
  const snapshotsByPath = keyBy(snapshots, ({ ref }) => ref.path);
  const nowMs = Date.now();
  return entries.flatMap((entry) => {
    const deliveries = listDeliveryPaths(notice, entry).map((path) =>
      parseDocument(snapshotsByPath[path], mailDeliverySchema),
    );
    const [confirmation = null] = compact(
      listConfirmationPaths(notice.id, entry).map((path) =>
        parseDocument(snapshotsByPath[path], noticeConfirmationSchema),
      ),
    );
    return getNoticeRecipient(entry, deliveries, confirmation, nowMs) ?? [];
  });
}

/** Costs one read for each of `entries` and each mailing, and up to two for its confirmation. */
export async function readNoticeRecipients(
  firestore: Firestore,
  notice: NoticeKey,
  entries: NoticeEntry[],
): Promise<NoticeRecipient[]> {
  const paths = entries.flatMap((entry) => [
    ...listDeliveryPaths(notice, entry),
    ...listConfirmationPaths(notice.id, entry),
  ]);
  return buildRecipients(notice, entries, await readSnapshots(firestore, paths));
}

/** Gives a person who was removed and listed again their first row, with their strongest outcome. */
function mergeRecipients(recipients: NoticeRecipient[]): NoticeRecipient[] {
  const recipientsByKey = new Map<string, NoticeRecipient>();
  for (const recipient of recipients) {
    const { entry, status, confirmation, sentAt } = recipient;
    const keys = compact([entry.memberId, entry.email, entry.id]);
    const merged = compact(keys.map((key) => recipientsByKey.get(key)))[0] ?? { ...recipient };
    if (NOTICE_STATUSES.indexOf(status) < NOTICE_STATUSES.indexOf(merged.status))
      merged.status = status;
    merged.confirmation ??= confirmation;
    if (sentAt !== null) merged.sentAt = Math.min(sentAt, merged.sentAt ?? sentAt);
    for (const key of keys) if (!recipientsByKey.has(key)) recipientsByKey.set(key, merged);
  }
  return uniq([...recipientsByKey.values()]);
}

/** Includes the people removed from the roster since `notice`, and deleted members anonymously. */
export async function readAllNoticeRecipients(
  firestore: Firestore,
  notice: OfficialNotice,
): Promise<NoticeRecipient[]> {
  const [roster, removals, deliveries, confirmations] = await Promise.all([
    readRoster(firestore),
    firestore
      .collection(collections.removedRosterEntries.getPath())
      .where('removedAt', '>=', toTimestamp(notice.createdAt))
      .get(),
    firestore
      .collection(collections.mailDeliveries.getPath())
      .where('mailingId', 'in', notice.mailingIds)
      .get(),
    firestore
      .collection(collections.noticeConfirmations.getPath())
      .where('postId', '==', notice.id)
      .get(),
  ]);
  const namedEntries = [
    ...roster,
    ...parseDocuments(removals.docs, removedRosterEntrySchema.omit({ removedAt: true })).map(
      (identity) => ({ ...ANONYMOUS_ENTRY_FIELDS, ...identity }),
    ),
  ];
  const anonymousEntries = difference(
    uniq(deliveries.docs.map((delivery) => String(delivery.get('entryId')))),
    namedEntries.map(({ id }) => id),
  ).map((id) => ({ ...ANONYMOUS_ENTRY_FIELDS, id }));
  return mergeRecipients(
    buildRecipients(
      notice,
      [...namedEntries, ...anonymousEntries],
      [...deliveries.docs, ...confirmations.docs],
    ),
  );
}
