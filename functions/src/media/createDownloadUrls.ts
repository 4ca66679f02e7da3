import {
  collections,
  getOwnedObjectKey,
  isDocumentOf,
  listAttachmentUrls,
  parseMediaUrl,
  reportSchema,
  type Account,
  type Attachment,
} from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { readAccessibleContent } from '../content/readAccessibleContent';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

async function readAttachmentOwner(
  context: FunctionsContext,
  caller: Account,
  documentPath: string,
): Promise<{ authorId: string; attachments: Attachment[] } | null> {
  if (!isDocumentOf(collections.reports, documentPath)) {
    const record = await readAccessibleContent(context, caller, documentPath);
    return record && { authorId: record.authorId, attachments: record.content.attachments };
  }
  if (!caller.isOrganizationAdmin) return null;
  const report = parseDocument(await context.firestore.doc(documentPath).get(), reportSchema);
  return report?.authorId === caller.id ? null : report;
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
  for (const { authorId, attachments } of owners.filter((owner) => owner !== null)) {
    for (const url of listAttachmentUrls(attachments)) {
      await signObject(url, getOwnedObjectKey(url, 'uploads', authorId));
    }
  }
  for (const url of input.urls) {
    const object = parseMediaUrl(url);
    if (object && (object.namespace === 'avatars' || object.memberId === caller.id)) {
      await signObject(url, object.objectKey);
    }
  }
  return { downloadUrls };
};
