import {
  canMailRosterEntry,
  collections,
  type CallableOutput,
  type NoticeRecipient,
  type NoticeStatus,
} from '@clubroom/domain';
import { sortBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { readSnapshots } from '../core/documents';
import { formatCsv } from '../core/formatCsv';
import { createDeliveries } from '../mail/createDeliveries';
import { readRosterEntries } from '../roster/rosterQueries';
import { readAllNoticeRecipients, readNotice, readNoticeRecipients } from './noticeRecipients';

const HEADINGS = [
  'Name',
  'E-mail',
  'Membership number',
  'Status',
  'Sent (UTC)',
  'Confirmed (UTC)',
  'Confirmed by',
  'Note',
];
const STATUS_LABELS: Record<NoticeStatus, string> = {
  confirmed: 'Confirmed',
  sent: 'Sent',
  pending: 'Waiting to be sent',
  addedLater: 'Added to the list later',
  unreached: 'Not sent',
};
const SOURCE_LABELS = { app: 'App', mail: 'Link in the e-mail' };

/** Counts the confirmations, and reads only the people with a failed delivery if all are listed. */
export const getNoticeSummary: CallableHandler<'getNoticeSummary'> = async (
  { firestore },
  { input: { postId } },
) => {
  const notice = await readNotice(firestore, postId);
  const [confirmations, failedDeliveries] = await Promise.all([
    firestore
      .collection(collections.noticeConfirmations.getPath())
      .where('postId', '==', postId)
      .count()
      .get(),
    firestore
      .collection(collections.mailDeliveries.getPath())
      .where('mailingId', 'in', notice.mailingIds)
      .where('status', 'in', ['refused', 'skipped'])
      .get(),
  ]);
  const entryIds = uniq(failedDeliveries.docs.map((delivery) => String(delivery.get('entryId'))));
  const entries = await readRosterEntries(firestore, entryIds);
  const recipients = await (entries.length === entryIds.length
    ? readNoticeRecipients(firestore, notice, entries)
    : readAllNoticeRecipients(firestore, notice));
  return {
    confirmedCount: confirmations.data().count,
    unreachedCount: recipients.filter(({ status }) => status === 'unreached').length,
  };
};

export async function readNoticeReport(
  firestore: Firestore,
  postId: string,
): Promise<CallableOutput<'getNoticeReport'>> {
  const notice = await readNotice(firestore, postId);
  // Until a mailing is listed, a missing delivery says nothing about its recipient.
  for (const mailingId of notice.mailingIds) await createDeliveries(firestore, mailingId);
  return {
    recipients: await readAllNoticeRecipients(firestore, notice),
    reminderCount: notice.mailingIds.length - 1,
  };
}

function formatUtcTime(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 16).replace('T', ' ');
}

function toCells({ entry, status, isRefused, sentAt, confirmation }: NoticeRecipient): unknown[] {
  return [
    entry.email,
    entry.membershipNumber,
    status === 'unreached' && isRefused ? 'Address refused' : STATUS_LABELS[status],
    sentAt && formatUtcTime(sentAt),
    confirmation && formatUtcTime(confirmation.confirmedAt),
    confirmation && SOURCE_LABELS[confirmation.source],
    canMailRosterEntry(entry) ? null : 'No longer has access',
  ];
}

export const exportNoticeReport: CallableHandler<'exportNoticeReport'> = async (
  context,
  { input, caller },
) => {
  const { firestore } = context;
  const report = await readNoticeReport(firestore, input.postId);
  const recipients = report.recipients.filter(({ status }) => input.statuses.includes(status));
  // A letter needs a name, which the roster lacks for those who signed themselves up.
  const profilePaths = recipients.flatMap(({ entry: { name, memberId } }) =>
    name === null && memberId !== null ? collections.members.getDocumentPath(memberId) : [],
  );
  const displayNames = new Map<string | null, unknown>(
    (await readSnapshots(firestore, profilePaths)).map((profile) => [
      profile.id,
      profile.get('displayName'),
    ]),
  );
  const rows = sortBy(recipients, [({ entry }) => entry.email]).map((recipient) => [
    recipient.entry.name ?? displayNames.get(recipient.entry.memberId),
    ...toCells(recipient),
  ]);
  const batch = firestore.batch();
  writeAuditEntry(context, batch, {
    groupId: null,
    actorId: caller.id,
    action: 'notice_exported',
    targetId: null,
  });
  await batch.commit();
  return { text: formatCsv([HEADINGS, ...rows]) };
};
