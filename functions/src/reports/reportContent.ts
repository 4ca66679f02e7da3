import { randomUUID } from 'node:crypto';
import {
  collections,
  DomainError,
  getReportedContentType,
  MAX_TEXT_LENGTH,
  reportSchema,
  truncateText,
  type Report,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { copyRevisionsToReports } from '../content/revisions';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';
import { readContentCopy, type ContentCopy } from './readContentCopy';

const MAX_REPORTS_PER_HOUR = 30;

function isSameVersion(report: Report, copy: ContentCopy): boolean {
  return copy.isContentDeleted ? report.isContentDeleted : isEqual(report, { ...report, ...copy });
}

function mergeDetails(storedDetails: string, details: string): string {
  if (storedDetails.includes(details)) return storedDetails;
  return truncateText(`${storedDetails}\n\n${details}`.trim(), 3 * MAX_TEXT_LENGTH);
}

/**
 * Files a report with the server's own copy of the content, which a reporter cannot forge. Repeated
 * for the same version, it updates the reporter's open report.
 */
export async function reportContent(
  context: FunctionsContext,
  { input: { isOrganizationOnly, ...form }, caller }: CallableInvocation<'reportContent'>,
): Promise<void> {
  const { firestore } = context;
  const { documentPath, reason, details } = form;
  const contentCopy = await readContentCopy(context, caller, documentPath);
  if (contentCopy === null)
    throw new DomainError('not_found', `content not found: documentPath=${documentPath}`);
  const { groupId, ...copy } = contentCopy;
  if (copy.authorId === caller.id) {
    throw new DomainError('invalid_input', "documentPath must name another member's content");
  }

  const reports = firestore.collection(collections.reports.getPath());
  const { docs } = await reports
    .where('documentPath', '==', documentPath)
    .where('reporterId', '==', caller.id)
    .get();
  const openReport = parseDocuments(docs, reportSchema).find(
    (report) => report.resolvedAt === null && isSameVersion(report, copy),
  );
  await consumeRateLimit(context, `reports_${caller.id}`, MAX_REPORTS_PER_HOUR);

  const reportId = openReport?.id ?? randomUUID();
  const fields = { ...form, ...copy, createdAt: FieldValue.serverTimestamp() };
  const notification = {
    parameters: { contentType: getReportedContentType(documentPath) },
    excludedMemberIds: [copy.authorId],
    actorId: caller.id,
  };
  const batch = firestore.batch();
  if (openReport) {
    batch.update(reports.doc(reportId), {
      reason,
      details: mergeDetails(openReport.details, details),
    });
  } else {
    batch.create(reports.doc(reportId), { ...fields, reporterId: caller.id, resolvedAt: null });
    enqueueNotification(context, batch, {
      ...notification,
      type: 'reportFiled',
      audience: { type: 'organizationAdmins' },
      groupId: null,
    });
  }
  if (groupId && !isOrganizationOnly) {
    // The copy merges its own details, so it never gains those sent to the organization only.
    const stored = await firestore.doc(collections.groupReports.getDocumentPath(reportId)).get();
    const mergedDetails = mergeDetails(String(stored.get('details') ?? ''), details);
    batch.set(stored.ref, {
      ...fields,
      ...stored.data(),
      groupId,
      reportId,
      reason,
      details: mergedDetails,
    });
    if (!stored.exists) {
      enqueueNotification(context, batch, {
        ...notification,
        type: 'groupReportFiled',
        audience: { type: 'groupModerators', groupId },
        groupId,
      });
    }
  }
  await batch.commit();
  await copyRevisionsToReports(firestore, documentPath);
}
