import {
  canModerateGroup,
  collections,
  DomainError,
  getReportedContentType,
  groupReportSchema,
} from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readAccounts } from '../auth/findAccounts';
import { deleteDocumentsByField } from '../collections/deleteDocuments';
import { readContent } from '../content/readContent';
import { commitRemoval, type Moderator } from '../content/removeContent';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { removeEvent } from '../events/removeEvent';
import { runGroupTransaction } from '../groups/groupTransaction';

/** Closes every group report on the content at `documentPath`, which an admin has removed. */
export function closeGroupReports(context: FunctionsContext, documentPath: string): Promise<void> {
  return deleteDocumentsByField(context, collections.groupReports, 'documentPath', documentPath);
}

/** Removes the event, post, comment or message at `documentPath`, with no access check. */
export async function removeEventOrContent(
  context: FunctionsContext,
  documentPath: string,
  moderator: Moderator,
): Promise<void> {
  if (getReportedContentType(documentPath) === 'event')
    return removeEvent(context, documentPath, moderator);
  const record = await readContent(context, documentPath);
  if (record) await commitRemoval(context, documentPath, record, moderator);
}

/** The organization's report stays open, so a group cannot suppress one. */
export const resolveGroupReport: CallableHandler<'resolveGroupReport'> = async (
  context,
  { input: { groupId, reportId, shouldRemoveContent }, caller: { id: actorId } },
) => {
  const reference = context.firestore.doc(collections.groupReports.getDocumentPath(reportId));
  const { documentPath } = await runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: 'moderator', isAllowedWhenArchived: true },
    async ({ transaction }) => {
      const report = parseDocument(await transaction.get(reference), groupReportSchema);
      if (report?.groupId !== groupId || report.authorId === actorId) {
        throw new DomainError('report_resolved', `no open report: reportId=${reportId}`);
      }
      if (!shouldRemoveContent) {
        const [author] = await readAccounts(context.firestore, transaction, [report.authorId]);
        transaction.delete(reference);
        // An author who reads this log would infer a report that their queue did not show.
        if (author && canModerateGroup(author, groupId)) return report;
        const action = 'report_dismissed';
        writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
      }
      return report;
    },
  );
  if (!shouldRemoveContent) return;
  await removeEventOrContent(context, documentPath, { actorId, usesOrganizationRole: false });
  await closeGroupReports(context, documentPath);
};
