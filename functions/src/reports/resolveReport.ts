import { collections, DomainError, reportSchema } from '@clubroom/domain';
import { suspendMembers } from '../admin/suspendMembers';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocument, parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteReports } from './deleteReports';
import { removeReportedContent } from './removeReportedContent';

/** Acts on a report and deletes it. Removing the content also resolves its other reports. */
export async function resolveReport(
  context: FunctionsContext,
  { input, caller }: CallableInvocation<'resolveReport'>,
): Promise<void> {
  const { reportId, shouldRemoveContent, shouldSuspendAuthor } = input;
  const reports = context.firestore.collection(collections.reports.getPath());
  const report = parseDocument(await reports.doc(reportId).get(), reportSchema);
  if (!report || report.authorId === caller.id) {
    throw new DomainError('not_found', `reportId ${reportId}`);
  }

  const batch = context.firestore.batch();
  let resolvedReports = [report];
  if (shouldSuspendAuthor) await suspendMembers(context, caller.id, [report.authorId]);
  if (shouldRemoveContent) {
    await removeReportedContent(context, caller.id, report);
    const { docs } = await reports.where('documentPath', '==', report.documentPath).get();
    resolvedReports = parseDocuments(docs, reportSchema);
  } else if (!shouldSuspendAuthor) {
    writeAuditEntry(context, batch, {
      groupId: null,
      actorId: caller.id,
      action: 'report_dismissed',
      // The author may be an admin, who reads this log and must not learn of the report.
      targetId: null,
    });
  }
  await deleteReports(context, batch, resolvedReports);
}
