import {
  collections,
  DomainError,
  getReportedContentType,
  reportSchema,
  type Report,
} from '@clubroom/domain';
import { compact, pick } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { suspendMembers } from '../admin/suspendMembers';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readAccounts } from '../auth/findAccounts';
import { createNameRemovalFields } from '../chats/writeChatChanges';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import { drainQuery } from '../core/drainQuery';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteReleasedUploads, releaseUploads } from '../media/pendingUploads';
import { readMembers } from '../members/readMembers';
import { writeMember } from '../members/writeMember';
import { planValuesWrite } from '../profiles/planValuesWrite';
import { closeGroupReports, removeEventOrContent } from './resolveGroupReport';

/** Removes what the member entered, except their name. Values that admins edit remain. */
async function clearProfile(
  context: FunctionsContext,
  actorId: string,
  memberId: string,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const [member] = await readMembers(firestore, transaction, [memberId]);
    if (!member) return;
    const writeValues = await planValuesWrite(firestore, transaction, member, (values, fields) => {
      const adminFieldIds = fields.filter(({ editor }) => editor === 'admins').map(({ id }) => id);
      return pick(values, adminFieldIds);
    });
    writeValues();
    transaction.delete(firestore.doc(collections.contactDetails.getDocumentPath(memberId)));
    writeMember(firestore, transaction, { ...member, bio: '', photoUrl: null });
    releaseUploads(firestore, transaction, compact([member.photoUrl]));
    const action = 'profile_cleared';
    writeAuditEntry(context, transaction, { groupId: null, actorId, action, targetId: memberId });
  });
  await deleteReleasedUploads(context, memberId);
}

/** Keeps a name that someone other than the reported member has set since. */
function removeChatName(
  context: FunctionsContext,
  actorId: string,
  { documentPath, authorId }: Pick<Report, 'documentPath' | 'authorId'>,
): Promise<void> {
  const reference = context.firestore.doc(documentPath);
  return context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('namedBy') !== authorId) return;
    transaction.update(reference, createNameRemovalFields());
    const action = 'chat_name_removed';
    writeAuditEntry(context, transaction, { groupId: null, actorId, action, targetId: authorId });
  });
}

/** The report is the authorization: the admin may be unable to read a direct message or a hidden group. */
async function removeReportedContent(
  context: FunctionsContext,
  actorId: string,
  { documentPath, authorId }: Report,
): Promise<void> {
  const contentType = getReportedContentType(documentPath);
  if (contentType === 'profile') return clearProfile(context, actorId, authorId);
  if (contentType === 'chat') return removeChatName(context, actorId, { documentPath, authorId });

  await removeEventOrContent(context, documentPath, { actorId, usesOrganizationRole: true });
  // The trigger of other content closes its group reports.
  if (contentType === 'event') await closeGroupReports(context, documentPath);
}

/** Acts on an open report. Removing the content also resolves its other reports. */
export async function resolveReport(
  context: FunctionsContext,
  { input, caller: { id: actorId } }: CallableInvocation<'resolveReport'>,
): Promise<void> {
  const { reportId, shouldRemoveContent, shouldSuspendAuthor } = input;
  const reports = context.firestore.collection(collections.reports.getPath());
  const report = parseDocument(await reports.doc(reportId).get(), reportSchema);
  if (!report || report.authorId === actorId) {
    throw new DomainError('not_found', `report not found: reportId=${reportId}`);
  }
  if (report.resolvedAt !== null) throw new DomainError('report_resolved', `reportId=${reportId}`);

  if (shouldSuspendAuthor) await suspendMembers(context, actorId, [report.authorId]);
  if (shouldRemoveContent) await removeReportedContent(context, actorId, report);
  // The names of one chat can have different authors.
  const affectedReports = shouldRemoveContent
    ? reports
        .where('documentPath', '==', report.documentPath)
        .where('authorId', '==', report.authorId)
    : reports.where(FieldPath.documentId(), '==', reportId);
  const [author] = await readAccounts(context.firestore, context.firestore, [report.authorId]);
  await drainQuery(affectedReports.where('resolvedAt', '==', null), (batch, { ref }) => {
    batch.update(ref, {
      resolvedAt: FieldValue.serverTimestamp(),
      resolvedBy: actorId,
      isContentRemoved: shouldRemoveContent,
      isAuthorSuspended: shouldSuspendAuthor,
    });
    // An author who reads this log would infer a report that their queue did not show.
    if (shouldRemoveContent || shouldSuspendAuthor || author?.isOrganizationAdmin) return;
    const action = 'report_dismissed';
    writeAuditEntry(context, batch, { groupId: null, actorId, action, targetId: null });
  });
}
