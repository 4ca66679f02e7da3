import {
  collections,
  MAX_REPORTED_VERSION_COUNT,
  reportedContentSchema,
  revisionSchema,
  timestampSchema,
  type Content,
  type ContentVersion,
} from '@clubroom/domain';
import { isEqual, pick, sortBy, unionBy } from 'es-toolkit';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import { listUploadUrls } from '../collections/uploadReferences';
import { parseDocument, parseDocuments, toTimestamp, type DocumentChange } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { retryOnConflict } from '../core/retryOnConflict';
import { releaseUploads } from '../media/pendingUploads';
import type { ContentType } from './contentTypes';
import { readContent } from './readContent';
import { toReportedVersion } from './toReportedVersion';

function toVersionData({ text, attachments, writtenAt, replacedAt }: ContentVersion): DocumentData {
  return {
    text,
    attachments,
    writtenAt: toTimestamp(writtenAt),
    replacedAt: toTimestamp(replacedAt),
  };
}

/** Keeps the first version and those shown longest, so that a series of edits cannot displace them. */
function selectVersions(versions: ContentVersion[]): ContentVersion[] {
  const sortedVersions = sortBy(versions, ['replacedAt']);
  const longestShown = sortBy(sortedVersions.slice(1), [
    ({ writtenAt, replacedAt }) => writtenAt - replacedAt,
  ]).slice(0, MAX_REPORTED_VERSION_COUNT - 1);
  return sortedVersions.filter((version, index) => index === 0 || longestShown.includes(version));
}

/**
 * Completes each report on `documentPath` with the revisions from before it was filed. It runs
 * after a report and after a revision is stored, because either can come first.
 */
export function copyRevisionsToReports(firestore: Firestore, documentPath: string): Promise<void> {
  const readByDocumentPath = async (collectionPath: string) =>
    (await firestore.collection(collectionPath).where('documentPath', '==', documentPath).get())
      .docs;

  return retryOnConflict(async () => {
    const reportSnapshots = await readByDocumentPath(collections.reports.getPath());
    if (reportSnapshots.length === 0) return;
    const groupReportSnapshots = await readByDocumentPath(collections.groupReports.getPath());
    const revisions = parseDocuments(
      await readByDocumentPath(collections.revisions.getPath()),
      revisionSchema,
    );
    const deletedVersion = revisions.find(({ isDeletion }) => isDeletion);
    for (const snapshot of [...reportSnapshots, ...groupReportSnapshots]) {
      const report = parseDocument(snapshot, reportedContentSchema);
      if (report === null) continue;
      const filedAt = timestampSchema.parse(snapshot.createTime);
      const editedVersions = revisions
        .filter(({ isDeletion, replacedAt }) => !isDeletion && replacedAt <= filedAt)
        .map((revision) => pick(revision, ['text', 'attachments', 'writtenAt', 'replacedAt']));
      const earlierVersions = selectVersions(
        unionBy(report.earlierVersions, editedVersions, ({ replacedAt }) => replacedAt),
      );
      const { text, attachments } = (report.isContentDeleted && deletedVersion) || report;
      if (isEqual(report, { ...report, text, attachments, earlierVersions })) continue;
      await snapshot.ref.update(
        { text, attachments, earlierVersions: earlierVersions.map(toVersionData) },
        { lastUpdateTime: snapshot.updateTime },
      );
    }
  });
}

/** Stores `replacedContent`, which `change` has edited or deleted, as a revision. Idempotent. */
export async function storeRevision<TContent extends Content>(
  context: FunctionsContext,
  type: ContentType<TContent>,
  replacedContent: TContent,
  { before, after }: DocumentChange,
): Promise<void> {
  const { firestore } = context;
  const documentPath = after.ref.path;
  const authorId = type.getAuthorId(replacedContent);
  const writtenAt = replacedContent.editedAt ?? replacedContent.createdAt;
  const replacedAt = timestampSchema.parse(after.updateTime);
  const revisionId = hashToDocumentId(`${documentPath}@${replacedAt}`);
  const record = await readContent(context, documentPath);
  const thread = record?.kind === 'comment' ? record.thread : null;

  await firestore.runTransaction(async (transaction) => {
    const author = await transaction.get(
      firestore.doc(collections.members.getDocumentPath(authorId)),
    );
    // The deletion of the group, the post or the author may already have passed the revisions.
    if (record === null || thread?.isDeleted || author.get('status') === 'deleted') {
      releaseUploads(firestore, transaction, listUploadUrls(type.collection, before));
      return;
    }
    transaction.set(firestore.doc(collections.revisions.getDocumentPath(revisionId)), {
      ...toVersionData({ ...toReportedVersion(replacedContent), writtenAt, replacedAt }),
      documentPath,
      authorId,
      groupId: record.groupId,
      parentPostId: thread?.kind === 'post' ? thread.id : null,
      isDeletion: after.get('deletedAt') !== null,
    });
  });
  await copyRevisionsToReports(firestore, documentPath);
}
