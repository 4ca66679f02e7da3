import { contentSchema, listAttachmentUrls } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { queryAuthoredContent } from '../content/queryAuthoredContent';
import { parseDocuments, toTimestamp } from '../core/documents';

const attachmentOwnerSchema = contentSchema.pick({ attachments: true });

/** Returns the references in the profile of `memberId`, and in what they wrote from `sinceMs` on. */
export async function readReferencedUrls(
  firestore: Firestore,
  memberId: string,
  sinceMs: number,
): Promise<Set<unknown>> {
  const [member, ...results] = await Promise.all([
    firestore.doc(`members/${memberId}`).get(),
    ...queryAuthoredContent(firestore, memberId).map((query) =>
      query.where('updatedAt', '>=', toTimestamp(sinceMs)).select('attachments').get(),
    ),
  ]);
  const attachments = results
    .flatMap(({ docs }) => parseDocuments(docs, attachmentOwnerSchema))
    .flatMap((content) => content.attachments);
  return new Set<unknown>([member.get('photoUrl'), ...listAttachmentUrls(attachments)]);
}
