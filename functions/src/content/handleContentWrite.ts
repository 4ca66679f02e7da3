import { listContentUploadUrls, type Content, type NewsFields } from '@clubroom/domain';
import { isEqual, pick } from 'es-toolkit';
import { deleteDependents } from '../collections/deleteDocuments';
import { parseDocument, type DocumentChange } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { markUploadsPublished } from '../media/pendingUploads';
import { deleteInboxEntries } from '../notifications/inboxDeletions';
import { sendAddedMentions } from '../notifications/sendAddedMentions';
import { closeGroupReports } from '../reports/resolveGroupReport';
import type { ContentType } from './contentTypes';
import { repairAttachments } from './repairAttachments';
import { storeRevision } from './revisions';
import { countWrite } from './writeRateLimit';

const VERSION_FIELDS = ['headline', 'cover', 'text', 'attachments', 'deletedAt'] as const;

function isPreviewChange({ before, after }: DocumentChange): boolean {
  return before.get('isPublicPreviewEnabled') !== after.get('isPublicPreviewEnabled');
}

/**
 * Applies the creation, edit or soft deletion of a post, comment or message. Safe to run twice and
 * out of order. A hard deletion needs nothing: `deleteDocumentsByField` has done it all.
 */
export async function handleContentWrite<TContent extends Content & NewsFields>(
  context: FunctionsContext,
  type: ContentType<TContent>,
  change: DocumentChange,
): Promise<void> {
  const { firestore } = context;
  const before = parseDocument(change.before, type.schema);
  const after = parseDocument(change.after, type.schema);
  // The transaction that writes a notice does all that follows from it.
  if (after === null || 'notice' in after) return;
  const memberId = type.getAuthorId(after);

  if (before === null) {
    await countWrite(firestore, { memberId, kind: type.kind, writtenAt: after.createdAt });
  } else if (after.editedAt !== null && after.editedAt !== before.editedAt) {
    await countWrite(firestore, { memberId, kind: 'edit', writtenAt: after.editedAt });
  } else if (isPreviewChange(change)) {
    await countWrite(firestore, { memberId, kind: 'edit', writtenAt: after.updatedAt });
  }
  await repairAttachments(change.after);
  if (before && isEqual(pick(before, VERSION_FIELDS), pick(after, VERSION_FIELDS))) return;

  await Promise.all([
    type.updateDerivedData?.(context, after, change),
    markUploadsPublished(firestore, memberId, listContentUploadUrls(after)),
    before && storeRevision(context, type, before, change),
    before && after.deletedAt !== null && deleteDependents(context, change.after.ref),
    after.deletedAt !== null && deleteInboxEntries(firestore, change.after.ref.path),
    after.isRemovedByAdmin && closeGroupReports(context, change.after.ref.path),
  ]);
  // Last, so that a retry after a failure above does not repeat it.
  if (before === null) await type.sendNotification(context, after);
  else await sendAddedMentions(context, change);
}
