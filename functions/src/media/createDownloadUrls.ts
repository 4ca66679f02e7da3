import {
  canModerateGroup,
  canSeeGroup,
  collections,
  contentPathSchema,
  getOwnedObjectKey,
  groupReportSchema,
  groupSchema,
  isDocumentOf,
  listAttachmentUrls,
  listContentUploadUrls,
  parseMediaUrl,
  reportSchema,
  scheduledNewsSchema,
  type Account,
  type GroupReport,
  type Report,
} from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { readAccessibleContent } from '../content/readAccessibleContent';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument, readByFieldValues, readSnapshots } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { listEventUploadUrls } from '../events/eventUploads';
import { readVisibleEvent } from '../events/readEvent';

interface AttachmentOwner {
  /** Only their objects are signed. */
  uploaderIds: string[];
  urls: string[];
}

async function readCoverOwner(
  { firestore }: FunctionsContext,
  caller: Account,
  groupPath: string,
): Promise<AttachmentOwner | null> {
  const group = parseDocument(await firestore.doc(groupPath).get(), groupSchema);
  if (!group?.cover || group.coverUploaderId === null || !canSeeGroup(caller, group)) return null;
  return { uploaderIds: [group.coverUploaderId], urls: listAttachmentUrls([group.cover]) };
}

/** Returns null unless `caller` has the role that reviews the report at `documentPath`. */
async function readReport(
  { firestore }: FunctionsContext,
  caller: Account,
  documentPath: string,
): Promise<Report | GroupReport | null> {
  const snapshot = await firestore.doc(documentPath).get();
  if (isDocumentOf(collections.reports, documentPath)) {
    return caller.isOrganizationAdmin ? parseDocument(snapshot, reportSchema) : null;
  }
  const report = parseDocument(snapshot, groupReportSchema);
  return report && canModerateGroup(caller, report.groupId) ? report : null;
}

async function readAttachmentOwner(
  context: FunctionsContext,
  caller: Account,
  documentPath: string,
): Promise<AttachmentOwner | null> {
  if (isDocumentOf(collections.groups, documentPath)) {
    return readCoverOwner(context, caller, documentPath);
  }
  if (isDocumentOf(collections.events, documentPath)) {
    const { firestore } = context;
    const event = await readVisibleEvent(firestore, caller, firestore.doc(documentPath).id);
    return event && { uploaderIds: event.uploaderIds, urls: listEventUploadUrls(event) };
  }
  if (isDocumentOf(collections.scheduledNews, documentPath)) {
    if (!caller.isOrganizationAdmin) return null;
    const snapshot = await context.firestore.doc(documentPath).get();
    const news = parseDocument(snapshot, scheduledNewsSchema);
    return news && { uploaderIds: [news.authorId], urls: listContentUploadUrls(news) };
  }
  if (contentPathSchema.safeParse(documentPath).success) {
    const record = await readAccessibleContent(context, caller, documentPath);
    return (
      record && {
        uploaderIds: [record.authorId],
        urls: listContentUploadUrls(record.content),
      }
    );
  }
  const report = await readReport(context, caller, documentPath);
  if (report === null || report.authorId === caller.id) return null;
  const attachments = [report, ...report.earlierVersions].flatMap((version) => version.attachments);
  const { uploaderIds = [report.authorId] } = report;
  return { uploaderIds, urls: listAttachmentUrls(attachments) };
}

/**
 * Returns the current `photoUrl` of those of `memberIds` whose profile was reported. Only they can
 * have a removed photo in storage, which is evidence for admins. It costs no read per member.
 */
async function readReportedMemberPhotos(
  { firestore }: FunctionsContext,
  memberIds: string[],
): Promise<Map<string, unknown>> {
  const profilePaths = uniq(memberIds).map((id) => collections.members.getDocumentPath(id));
  const reports = firestore.collection(collections.reports.getPath()).select('documentPath');
  const reportedPaths = (await readByFieldValues(reports, 'documentPath', profilePaths)).map(
    (report) => String(report.get('documentPath')),
  );
  const members = await readSnapshots(firestore, reportedPaths);
  return new Map(members.map((member) => [member.id, member.get('photoUrl')]));
}

export const createDownloadUrls: CallableHandler<'createDownloadUrls'> = async (
  context,
  { input, caller },
) => {
  const downloadUrls: Record<string, string> = {};

  async function signObject(url: string, objectKey: string | null): Promise<void> {
    if (objectKey !== null)
      downloadUrls[url] ??= await context.objectStorage.signDownload(objectKey);
  }

  const owners = await Promise.all(
    uniq(input.documentPaths).map((path) => readAttachmentOwner(context, caller, path)),
  );
  for (const { uploaderIds, urls } of owners.filter((owner) => owner !== null)) {
    for (const uploaderId of uploaderIds) {
      for (const url of urls) await signObject(url, getOwnedObjectKey(url, 'uploads', uploaderId));
    }
  }

  const objects = input.urls.flatMap((url) => {
    const object = parseMediaUrl(url);
    return object?.namespace === 'avatars' || object?.memberId === caller.id
      ? { ...object, url }
      : [];
  });
  const otherMemberIds = objects.map(({ memberId }) => memberId).filter((id) => id !== caller.id);
  const currentPhotos = await readReportedMemberPhotos(
    context,
    caller.isOrganizationAdmin ? [] : otherMemberIds,
  );
  for (const { url, objectKey, memberId } of objects) {
    const isRemovedPhoto = currentPhotos.has(memberId) && currentPhotos.get(memberId) !== url;
    if (!isRemovedPhoto) await signObject(url, objectKey);
  }
  return { downloadUrls };
};
